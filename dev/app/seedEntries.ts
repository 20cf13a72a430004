import { randomUUID } from 'expo-crypto';
import { awardBadges } from '~/db/badges';
import { saveEntry } from '~/db/entries';
import { insertPhoto } from '~/db/photos';
import { findStreak, saveStreak } from '~/db/streak';
import { saveTaxon } from '~/db/taxa';
import type { Entry } from '~/lib/entry';
import { getPhotoFileName, PHOTO_VARIANTS } from '~/lib/photo';
import { advanceStreak, toLocalTime } from '~/lib/streak';
import { toWallClockTime } from '~/lib/wallClock';
import { writePhotoFile } from '~/platform/photoFiles';
import type { SqlExecutor } from '~/platform/sqliteTypes';
import { commitChange } from '~/stores/changes';

import type { EntrySeed, SeedImage } from '../entrySeed';

/** Only the start and end markers of a JPEG, for tests that never decode the file. */
const EMPTY_IMAGE: SeedImage = {
  jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  width: 640,
  height: 480,
};

function createEntry({ taxon, photoCount = 0, ...fields }: EntrySeed): Entry {
  const now = new Date();
  return {
    id: randomUUID(),
    taxonId: taxon.id,
    chosenFromJobId: null,
    observedAt: toWallClockTime(now),
    placeName: null,
    position: null,
    note: '',
    favourite: false,
    photoIds: Array.from({ length: photoCount }, () => randomUUID()),
    createdAt: now.toISOString(),
    updatedAt: fields.createdAt ?? now.toISOString(),
    ...fields,
  };
}

async function storePhoto(db: SqlExecutor, id: string, entry: Entry, image = EMPTY_IMAGE) {
  const { jpegBytes, ...size } = image;
  await insertPhoto(db, { id, takenAt: entry.observedAt, position: entry.position, ...size });
  await Promise.all(
    PHOTO_VARIANTS.map((variant) => writePhotoFile(getPhotoFileName(id, variant), jpegBytes)),
  );
}

/** Saves an Entry for each seed and returns their ids. The photos cycle through `images`. */
export function seedEntries(seeds: EntrySeed[], images: SeedImage[] = []): Promise<string[]> {
  return commitChange(['entries', 'taxa'], async (db) => {
    for (const taxon of new Map(seeds.map((seed) => [seed.taxon.id, seed.taxon])).values()) {
      await saveTaxon(db, taxon);
    }
    const entries = seeds.map(createEntry);
    const storedPhotoIds = new Set<string>();
    let streak = await findStreak(db);
    for (const entry of entries) {
      for (const photoId of entry.photoIds.filter((id) => !storedPhotoIds.has(id))) {
        await storePhoto(db, photoId, entry, images[storedPhotoIds.size % images.length]);
        storedPhotoIds.add(photoId);
      }
      await saveEntry(db, entry);
      streak = advanceStreak(streak, toLocalTime(new Date(entry.createdAt)));
    }
    if (streak !== null) {
      await saveStreak(db, streak);
    }
    await awardBadges(db, new Date());
    return entries.map((entry) => entry.id);
  });
}
