import { randomUUID } from 'node:crypto';

import { insertChatMessage } from '~/db/chatMessages';
import { writeDatabase } from '~/db/database';
import { linkDraftPhoto, saveDraft } from '~/db/drafts';
import { insertJob } from '~/db/jobs';
import { saveJobResponse } from '~/db/jobSchedules';
import { saveNotebookPage } from '~/db/notebookPages';
import { checkFollowsNow } from '~/stores/followChecks';
import { createFollow } from '~/stores/follows';
import { importPhotos } from '~/stores/photos';
import { updatePreferences } from '~/stores/preferences';
import { addFilesToTray } from '~/stores/tray';

import { createImage, createImageFile } from './images';
import { seedEntries } from '../../../dev/app/seedEntries';
import type { EntrySeed } from '../../../dev/entrySeed';
import { GREY_HERON, RED_FOX } from '../../../dev/stand-ins/taxa';

export const LONDON_AREA = { centre: { lat: 51.5, lon: -0.2 }, radiusKm: 50 };
const CREATED_AT = '2026-04-15T12:00:00.000Z';

/** Seeds entries whose photos are decodable JPEGs. */
export async function seedEntriesWithPhotos(seeds: EntrySeed[]): Promise<string[]> {
  const images = await Promise.all(
    ['red', 'green', 'blue'].map(async (color) => ({
      jpegBytes: new Uint8Array(await createImage(320, 240, color).toBuffer()),
      width: 320,
      height: 240,
    })),
  );
  return seedEntries(seeds, images);
}

async function seedJob(): Promise<string> {
  const id = randomUUID();
  const crop = { x: 10, y: 5, width: 230, height: 230 };
  const { photos } = await importPhotos([await createImageFile()], { maxCount: 1 });
  await writeDatabase((db) =>
    insertJob(db, {
      id,
      photos: photos.map((photo) => ({ ...photo, crop })),
      position: null,
      entryId: null,
      createdAt: CREATED_AT,
    }),
  );
  return id;
}

/** Stores at least one item of every kind that a user can make. */
export async function seedUserData(): Promise<void> {
  const entryIds = await seedEntriesWithPhotos([
    {
      taxon: RED_FOX,
      photoCount: 2,
      observedAt: '2026-04-15T06:30:00',
      placeName: 'Richmond Park',
      position: { lat: 51.4, lon: -0.3 },
      note: 'Vixen with cubs 🦊',
      favourite: true,
      createdAt: CREATED_AT,
    },
    { taxon: GREY_HERON, observedAt: '2026-04-16T09:00:00', createdAt: '2026-04-16T12:00:00.000Z' },
  ]);
  await seedJob();
  const finishedJobId = await seedJob();
  const draftTarget = { key: `entry:${entryIds[1]}`, entryId: entryIds[1] };
  await writeDatabase(async (db) => {
    await saveJobResponse(db, finishedJobId, {
      model: 'test',
      photos: [
        { candidates: [{ taxonId: RED_FOX.id, rank: 'species', confidence: 1 }], notAnimal: 0 },
      ],
      taxa: { [RED_FOX.id]: RED_FOX },
    });
    await saveNotebookPage(db, {
      id: randomUUID(),
      date: '2026-04-15',
      body: 'Dawn walk',
      entryIds,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    });
    await insertChatMessage(db, {
      id: randomUUID(),
      taxonId: RED_FOX.id,
      role: 'user',
      text: 'What does it eat?',
      citedFacts: [],
      covered: false,
      quoted: false,
      createdAt: CREATED_AT,
    });
    await saveDraft(db, draftTarget, { note: 'Standing in the' });
  });
  await importPhotos([await createImageFile()], {
    maxCount: 1,
    linkPhoto: (db, photoId) => linkDraftPhoto(db, draftTarget, photoId),
  });
  await addFilesToTray([await createImageFile()]);
  await createFollow(RED_FOX, LONDON_AREA);
  await checkFollowsNow();
  await updatePreferences({ theme: 'dark' });
}
