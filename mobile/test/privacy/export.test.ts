import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

import * as photoFiles from '~/platform/photoFiles';
import { exportAll } from '~/stores/exportAll';
import { getInstallId } from '~/stores/installId';
import { enqueueReidentification } from '~/stores/jobs';
import { cancelTransfer, useTransferStore } from '~/stores/transfer';

import type { EntrySeed } from '../../../dev/entrySeed';
import { RED_FOX } from '../../../dev/stand-ins/taxa';
import {
  exportArchive,
  getTransferOutcome,
  readDataJson,
  readTextMember,
} from '../support/archives';
import { seedEntriesWithPhotos, seedUserData } from '../support/userData';

function listImagePaths(archive: Uint8Array): string[] {
  return Object.keys(unzipSync(archive)).filter((path) => path.endsWith('.jpg'));
}

function hasExportFile(): boolean {
  return new Directory(Paths.cache, 'archives').exists;
}

async function exportSightingRow(fields: Omit<EntrySeed, 'taxon'>) {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, ...fields }]);
  const csv = readTextMember(await exportArchive(), 'sightings.csv');
  return parse<Record<string, string>>(csv, { header: true }).data[0];
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

it('holds a photo once when both an Entry and a Job reference it', async () => {
  const [entryId = ''] = await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);
  await enqueueReidentification(entryId);

  expect(listImagePaths(await exportArchive())).toHaveLength(1);
});

it('omits the install ID', async () => {
  await seedUserData();

  expect(readTextMember(await exportArchive(), 'data.json')).not.toContain(await getInstallId());
});

it('continues past a missing photo file and reports it', async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 2 }]);
  const missingId = readDataJson(await exportArchive()).photos[0]?.id;
  await photoFiles.deletePhotoFile(`${missingId}.jpg`);

  const archive = await exportArchive();

  expect(listImagePaths(archive)).toHaveLength(1);
  expect(readDataJson(archive).photos[0]).toMatchObject({ id: missingId, file: null });
  expect(getTransferOutcome()?.warnings).toEqual([expect.stringContaining('1 photo was missing')]);
});

it('reports progress after each photo', async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 3 }]);
  const completedCounts: number[] = [];
  const unsubscribe = useTransferStore.subscribe((transfer) => {
    if (transfer.status === 'running' && transfer.progress) {
      completedCounts.push(transfer.progress.completedCount);
    }
  });

  await exportAll().finally(unsubscribe);

  expect(completedCounts).toEqual([1, 2, 3]);
});

it('shares nothing and keeps no file after a failure', async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);
  jest.spyOn(photoFiles, 'readPhotoFile').mockRejectedValueOnce(new Error('EIO'));

  await expect(exportAll()).rejects.toThrow('EIO');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(hasExportFile()).toBe(false);
});

it('shares nothing and keeps no file after cancellation', async () => {
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);

  const completion = exportAll();
  cancelTransfer();
  await completion;

  expect(shareAsync).not.toHaveBeenCalled();
  expect(hasExportFile()).toBe(false);
});

describe('sightings.csv', () => {
  it('describes an Entry in Darwin Core terms', async () => {
    const row = await exportSightingRow({
      observedAt: '2026-05-31T23:30:00',
      placeName: 'Café "Zürich", north',
      position: { lat: -33.9, lon: -0.2 },
      note: 'Line one\nline two',
      photoCount: 1,
    });

    expect(row).toMatchObject({
      basisOfRecord: 'HumanObservation',
      eventDate: '2026-05-31T23:30:00',
      scientificName: 'Vulpes vulpes',
      vernacularName: 'Red Fox',
      family: 'Canidae',
      locality: 'Café "Zürich", north',
      decimalLatitude: '-33.9',
      decimalLongitude: '-0.2',
      occurrenceRemarks: 'Line one\nline two',
      associatedMedia: expect.stringMatching(/^photos\/.+\.jpg$/),
    });
  });

  it('leaves the coordinates of an Entry without a position empty', async () => {
    expect(await exportSightingRow({})).toMatchObject({ decimalLatitude: '', geodeticDatum: '' });
  });

  it.each(['=1+1', '+2 cubs', '-3 degrees', '@dusk', ' =1+1', '=1+1\nsecond line'])(
    'keeps the note %j from being read as a formula',
    async (note) => {
      expect(await exportSightingRow({ note })).toMatchObject({ occurrenceRemarks: `'${note}` });
    },
  );
});
