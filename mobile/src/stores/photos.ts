import { randomUUID } from 'expo-crypto';

import { writeDatabase } from '~/db/database';
import {
  deletePhotoIfUnreferenced,
  deleteUnreferencedPhotos,
  insertPhoto,
  listPhotoIds,
} from '~/db/photos';
import {
  getPhotoFileName,
  type ImageFile,
  type Photo,
  PHOTO_VARIANTS,
  type PhotoRejection,
} from '~/lib/photo';
import { getVariantEncoding } from '~/lib/photoEncoding';
import { createSerialQueue } from '~/lib/serialQueue';
import { toWallClockTime } from '~/lib/wallClock';
import { deleteTemporaryFile } from '~/platform/imageFiles';
import { deletePhotoFile, listPhotoFileNames, writePhotoFile } from '~/platform/photoFiles';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { openCheckedImage } from './imageChecks';
import { getWipeSignal } from './wipeSignal';

interface ImportOptions {
  /** Files after this many accepted ones are rejected. */
  maxCount: number;
  /** Runs in the transaction that inserts each photo, to add the row that references it. */
  linkPhoto?: (db: SqlExecutor, photoId: string) => Promise<void>;
  /** For a caller that has waited since the user chose the files: the wipe signal of that moment. */
  wipeSignal?: AbortSignal;
}

export interface ImportResult {
  photos: Photo[];
  rejections: PhotoRejection[];
}

/**
 * Runs a task that writes photo files before their rows, so that the sweep cannot take them for
 * stray files. The task must not call `importPhotos` or `sweepPhotoStore`, which wait for it.
 */
export const withPhotoStoreLock = createSerialQueue();

function getFileNames(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoFileName(photoId, variant));
}

async function deleteFiles(fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    await deletePhotoFile(fileName);
  }
}

/** Deletes the rows and files of those `photoIds` that no Entry, draft, Job or tray references. */
export async function releasePhotos(photoIds: readonly string[]): Promise<void> {
  const fileNames: string[] = [];
  await writeDatabase(async (db) => {
    for (const photoId of photoIds) {
      if (await deletePhotoIfUnreferenced(db, photoId)) {
        fileNames.push(...getFileNames(photoId));
      }
    }
  });
  await deleteFiles(fileNames);
}

async function importPhoto(
  file: ImageFile,
  { linkPhoto }: ImportOptions,
  wipeSignal: AbortSignal,
): Promise<Photo | PhotoRejection> {
  const checkResult = await openCheckedImage(file);
  if ('reason' in checkResult) {
    return { ...checkResult, fileName: file.name };
  }
  const { image, metadata } = checkResult;
  const photo: Photo = {
    id: randomUUID(),
    takenAt: metadata.takenAt ?? toWallClockTime(new Date()),
    position: metadata.position,
    ...getVariantEncoding(image, 'full').size,
  };
  try {
    for (const variant of PHOTO_VARIANTS) {
      const jpeg = await image.encodeJpeg(getVariantEncoding(image, variant));
      await writePhotoFile(getPhotoFileName(photo.id, variant), jpeg);
    }
    await writeDatabase(async (db) => {
      if (wipeSignal.aborted) {
        throw new Error('The photo import was aborted because all data was deleted');
      }
      await insertPhoto(db, photo);
      await linkPhoto?.(db, photo.id);
    });
    return photo;
  } catch (error) {
    await deleteFiles(getFileNames(photo.id));
    throw error;
  } finally {
    image.release();
  }
}

/**
 * Copies the usable `files` into the photo store, upright and without their metadata. If storing
 * fails, it rejects and keeps no unreferenced photo. Without `linkPhoto`, the caller must either
 * reference each photo or pass it to `releasePhotos`.
 */
export function importPhotos(files: ImageFile[], options: ImportOptions): Promise<ImportResult> {
  const { wipeSignal = getWipeSignal() } = options;
  return withPhotoStoreLock(async () => {
    const result: ImportResult = { photos: [], rejections: [] };
    try {
      for (const file of files) {
        const outcome: Photo | PhotoRejection =
          result.photos.length < options.maxCount
            ? await importPhoto(file, options, wipeSignal)
            : { reason: 'overLimit', fileName: file.name };
        if ('reason' in outcome) {
          result.rejections.push(outcome);
        } else {
          result.photos.push(outcome);
        }
      }
      return result;
    } catch (error) {
      await releasePhotos(result.photos.map(({ id }) => id));
      if (wipeSignal.aborted) {
        return { photos: [], rejections: [] };
      }
      throw error;
    } finally {
      files.forEach(deleteTemporaryFile);
    }
  });
}

/** Deletes the unreferenced rows and stray files that a killed process left. Call it at launch. */
export function sweepPhotoStore(): Promise<void> {
  return withPhotoStoreLock(async () => {
    const photoIds = await writeDatabase(async (db) => {
      await deleteUnreferencedPhotos(db);
      return listPhotoIds(db);
    });
    const expectedFileNames = new Set(photoIds.flatMap(getFileNames));
    const fileNames = await listPhotoFileNames();
    await deleteFiles(fileNames.filter((fileName) => !expectedFileNames.has(fileName)));
  });
}
