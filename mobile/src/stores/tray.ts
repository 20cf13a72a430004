import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { t } from 'i18next';
import { create } from 'zustand';

import { readDatabase } from '~/db/database';
import { deleteJob } from '~/db/jobs';
import { updatePhotoPosition } from '~/db/photos';
import {
  appendTrayPhoto,
  clearTray,
  deleteTrayPhoto,
  listTrayPhotos,
  updateTrayCrop,
} from '~/db/tray';
import type { Job } from '~/lib/job';
import {
  type CroppedPhoto,
  findFirstPosition,
  type ImageFile,
  type PhotoRejection,
} from '~/lib/photo';
import { createSerialQueue } from '~/lib/serialQueue';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { commitChange, publishChange } from './changes';
import { showErrorToast } from './errorMessages';
import { createJob } from './jobs';
import { readDevicePosition } from './location';
import { importPhotos, type ImportResult, releasePhotos } from './photos';
import { showToast } from './toast';
import { getWipeSignal } from './wipeSignal';

interface TrayState {
  isImporting: boolean;
  /** The files of the latest import that were not added. */
  rejections: PhotoRejection[];
}

export const useTrayStore = create<TrayState>(() => ({ isImporting: false, rejections: [] }));

/** Serializes changes, so that concurrent imports cannot overfill the tray. */
const enqueueTrayTask = createSerialQueue();

/** A separate queue, so that a slow position fix delays `submitTray` but not the next photo. */
const enqueuePositionTask = createSerialQueue();

export function loadTrayPhotos(): Promise<CroppedPhoto[]> {
  return readDatabase(listTrayPhotos);
}

/** Adds the first usable `files` that fit. The Identify screen explains the others. */
export function addFilesToTray(files: ImageFile[]): Promise<ImportResult> {
  const wipeSignal = getWipeSignal();
  return enqueueTrayTask(async () => {
    useTrayStore.setState({ isImporting: true, rejections: [] });
    try {
      const maxCount = MAX_PHOTOS_PER_JOB - (await loadTrayPhotos()).length;
      const result = await importPhotos(files, {
        maxCount,
        linkPhoto: appendTrayPhoto,
        wipeSignal,
      });
      useTrayStore.setState({ rejections: result.rejections });
      return result;
    } finally {
      useTrayStore.setState({ isImporting: false });
      publishChange(['tray']);
    }
  });
}

/** Adds a photo that the camera has just taken, with the device's present position. */
export async function addCameraPhotoToTray(file: ImageFile): Promise<void> {
  const capture = Promise.all([addFilesToTray([file]), readDevicePosition()]);
  const savePosition = async () => {
    const [{ photos }, position] = await capture;
    const photoId = photos[0]?.id;
    if (photoId !== undefined && position !== null) {
      await commitChange(['tray'], (db) => updatePhotoPosition(db, photoId, position));
    }
  };
  await Promise.all([capture, enqueuePositionTask(savePosition)]);
}

export function dismissRejections(): void {
  useTrayStore.setState({ rejections: [] });
}

export function setTrayCrop(photoId: string, crop: CroppedPhoto['crop']): Promise<void> {
  return commitChange(['tray'], (db) => updateTrayCrop(db, photoId, crop));
}

async function moveTrayToJob(db: SqlExecutor): Promise<string | undefined> {
  const photos = await listTrayPhotos(db);
  if (photos.length === 0) {
    return undefined;
  }
  await clearTray(db);
  return createJob(db, { photos, position: findFirstPosition(photos), entryId: null });
}

/** Moves the tray's photos to a new Job. Resolves to its id, or undefined if the tray is empty. */
export function submitTray(): Promise<string | undefined> {
  dismissRejections();
  return enqueuePositionTask(() =>
    enqueueTrayTask(() => commitChange(['tray', 'jobs'], moveTrayToJob)),
  );
}

/** Returns false, and changes nothing, if `photos` do not fit. */
async function appendPhotosIfRoom(db: SqlExecutor, photos: CroppedPhoto[]): Promise<boolean> {
  if ((await listTrayPhotos(db)).length + photos.length > MAX_PHOTOS_PER_JOB) {
    return false;
  }
  for (const { id, crop } of photos) {
    await appendTrayPhoto(db, id);
    await updateTrayCrop(db, id, crop);
  }
  return true;
}

/** Moves the photos of `job` back to the tray and deletes it. Resolves to false if they do not fit. */
export function returnJobToTray(job: Job): Promise<boolean> {
  return enqueueTrayTask(() =>
    commitChange(['tray', 'jobs'], async (db) => {
      const isMoved = await appendPhotosIfRoom(db, job.photos);
      if (isMoved) {
        await deleteJob(db, job.id);
      }
      return isMoved;
    }),
  );
}

async function restoreTrayPhoto(photo: CroppedPhoto): Promise<void> {
  const isRestored = await enqueueTrayTask(() =>
    commitChange(['tray'], (db) => appendPhotosIfRoom(db, [photo])),
  );
  if (!isRestored) {
    showToast({ message: t('identify.tray.noRoom') });
    await releasePhotos([photo.id]);
  }
}

/** Offers Undo, because a photo taken in the app has no other copy, and deletes the files after. */
export async function removeTrayPhoto(photo: CroppedPhoto): Promise<void> {
  await commitChange(['tray'], (db) => deleteTrayPhoto(db, photo.id));
  showToast({
    message: t('identify.tray.removed'),
    action: {
      label: t('common.actions.undo'),
      onPress: () => void restoreTrayPhoto(photo).catch(showErrorToast),
    },
    onExpire: () => void releasePhotos([photo.id]).catch(showErrorToast),
  });
}
