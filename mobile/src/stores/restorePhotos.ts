import { readDatabase } from '~/db/database';
import { listPhotoIds } from '~/db/photos';
import { throwIfAborted } from '~/lib/abort';
import type { Archive } from '~/lib/archive/openArchive';
import { getPhotoFileName } from '~/lib/photo';
import { getVariantEncoding } from '~/lib/photoEncoding';
import { decodeImage } from '~/platform/imageCodec';
import {
  acquirePhotoUri,
  deletePhotoFile,
  listPhotoFileNames,
  releasePhotoUri,
  writePhotoFile,
} from '~/platform/photoFiles';

import { withPhotoStoreLock } from './photos';
import type { TransferContext } from './transfer';

async function createThumbnail(photoId: string): Promise<void> {
  const uri = await acquirePhotoUri(getPhotoFileName(photoId, 'full'));
  if (uri === undefined) {
    return;
  }
  // A file that was already undecodable when it was exported keeps showing a placeholder.
  const image = await decodeImage({ uri }).catch(() => undefined);
  releasePhotoUri(uri);
  if (image !== undefined) {
    const encoding = getVariantEncoding(image, 'thumbnail');
    const jpeg = await image.encodeJpeg(encoding).finally(() => image.release());
    await writePhotoFile(getPhotoFileName(photoId, 'thumbnail'), jpeg);
  }
}

/** Verifies every photo of `archive`, and writes the files that the device lacks. */
export async function restorePhotoFiles(
  { data: { photos }, readMember }: Archive,
  { signal, reportProgress }: TransferContext,
): Promise<void> {
  const storedIds = new Set(await readDatabase(listPhotoIds));
  const storedFileNames = new Set(await listPhotoFileNames());
  for (const [index, { id, file }] of photos.entries()) {
    throwIfAborted(signal);
    if (file !== null) {
      const bytes = await readMember(file);
      // A file without a row was left by an interrupted restore, and may be incomplete.
      if (!storedIds.has(id) || !storedFileNames.has(getPhotoFileName(id, 'full'))) {
        await writePhotoFile(getPhotoFileName(id, 'full'), bytes);
        await createThumbnail(id);
      } else if (!storedFileNames.has(getPhotoFileName(id, 'thumbnail'))) {
        await createThumbnail(id);
      }
    }
    reportProgress({ unit: 'photos', completedCount: index + 1, totalCount: photos.length });
  }
}

/** Runs `work` with exclusive write access to the photo store. If it fails, deletes its new files. */
export function withPhotoFileRollback<Result>(work: () => Promise<Result>): Promise<Result> {
  return withPhotoStoreLock(async () => {
    const previousFileNames = new Set(await listPhotoFileNames());
    try {
      return await work();
    } catch (error) {
      for (const fileName of await listPhotoFileNames()) {
        if (!previousFileNames.has(fileName)) {
          await deletePhotoFile(fileName);
        }
      }
      throw error;
    }
  });
}

/** Returns how many photos of `archive` have their full-size file on the device. */
export async function countStoredPhotos({ data }: Archive): Promise<number> {
  const fileNames = new Set(await listPhotoFileNames());
  return data.photos.filter(({ id }) => fileNames.has(getPhotoFileName(id, 'full'))).length;
}
