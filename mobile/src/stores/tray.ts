import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { create } from 'zustand';

import { readDatabase } from '~/db/database';
import { appendTrayPhoto, listTrayPhotos } from '~/db/tray';
import type { CroppedPhoto, ImageFile, PhotoRejection } from '~/lib/photo';
import { createSerialQueue } from '~/lib/serialQueue';

import { publishChange } from './changes';
import { importPhotos, type ImportResult } from './photos';

interface TrayState {
  isImporting: boolean;
  /** The files of the latest import that were not added. */
  rejections: PhotoRejection[];
}

export const useTrayStore = create<TrayState>(() => ({ isImporting: false, rejections: [] }));

/** Serializes changes, so that concurrent imports cannot overfill the tray. */
const enqueueTrayTask = createSerialQueue();

export function loadTrayPhotos(): Promise<CroppedPhoto[]> {
  return readDatabase(listTrayPhotos);
}

/** Adds the first usable `files` that fit. The Identify screen explains the others. */
export function addFilesToTray(files: ImageFile[]): Promise<ImportResult> {
  return enqueueTrayTask(async () => {
    useTrayStore.setState({ isImporting: true, rejections: [] });
    try {
      const maxCount = MAX_PHOTOS_PER_JOB - (await loadTrayPhotos()).length;
      const result = await importPhotos(files, { maxCount, linkPhoto: appendTrayPhoto });
      useTrayStore.setState({ rejections: result.rejections });
      return result;
    } finally {
      useTrayStore.setState({ isImporting: false });
      publishChange(['tray']);
    }
  });
}
