import { strToU8 } from 'fflate';
import { t } from 'i18next';

import { readArchiveData } from '~/db/archive/readArchiveData';
import { readDatabase } from '~/db/database';
import { throwIfAborted } from '~/lib/abort';
import type { ArchiveData, ArchivedPhoto } from '~/lib/archive/archiveData';
import { ArchiveError } from '~/lib/archive/archiveError';
import { createManifest, DATA_PATH, MANIFEST_PATH, SIGHTINGS_PATH } from '~/lib/archive/manifest';
import { formatSightingsCsv } from '~/lib/archive/sightingsCsv';
import { createZipWriter, type ZipWriter } from '~/lib/archive/zipWriter';
import { getPhotoFileName, type Photo } from '~/lib/photo';
import { toCalendarDate } from '~/lib/wallClock';
import { createExportFile, deleteArchiveFiles } from '~/platform/archiveFiles';
import { readPhotoFile } from '~/platform/photoFiles';

import { runTransfer, type TransferContext, type TransferOutcome } from './transfer';

/** Adds each photo's file to `zip`. Returns `photos`, with a null `file` for each missing one. */
async function writePhotos(
  zip: ZipWriter,
  photos: Photo[],
  { signal, reportProgress }: TransferContext,
): Promise<ArchivedPhoto[]> {
  const writtenPhotos: ArchivedPhoto[] = [];
  for (const photo of photos) {
    throwIfAborted(signal);
    const fileName = getPhotoFileName(photo.id, 'full');
    const path = `photos/${fileName}`;
    const bytes = await readPhotoFile(fileName);
    if (bytes !== undefined) {
      await zip.addStored(path, bytes);
    }
    writtenPhotos.push({ ...photo, file: bytes === undefined ? null : path });
    reportProgress({
      unit: 'photos',
      completedCount: writtenPhotos.length,
      totalCount: photos.length,
    });
  }
  return writtenPhotos;
}

function encodeJson(value: object): Uint8Array {
  return strToU8(JSON.stringify(value, null, 2));
}

async function writeArchive(zip: ZipWriter, context: TransferContext): Promise<ArchiveData> {
  const snapshot = await readDatabase(readArchiveData);
  await zip.addDeflated(MANIFEST_PATH, encodeJson(createManifest(new Date())));
  const data = { ...snapshot, photos: await writePhotos(zip, snapshot.photos, context) };
  await zip.addDeflated(DATA_PATH, encodeJson(data));
  await zip.addDeflated(SIGHTINGS_PATH, strToU8(formatSightingsCsv(data)));
  await zip.finish();
  return data;
}

function describeExport({ entries, photos }: ArchiveData): TransferOutcome {
  const missingCount = photos.filter((photo) => photo.file === null).length;
  return {
    message: t('privacy.export.done', {
      entries: t('privacy.counts.entry', { count: entries.length }),
      photos: t('privacy.counts.photo', { count: photos.length - missingCount }),
    }),
    warnings: missingCount > 0 ? [t('privacy.export.missingPhotos', { count: missingCount })] : [],
  };
}

/** Writes everything to a ZIP file and opens the share sheet. A failure leaves no partial file. */
export function exportAll(): Promise<void> {
  return runTransfer('export', async (context) => {
    await deleteArchiveFiles();
    const file = await createExportFile(`spoorbook-${toCalendarDate(new Date())}.zip`);
    try {
      const data = await writeArchive(createZipWriter(file.write), context);
      await file.close();
      throwIfAborted(context.signal);
      await file.share();
      return describeExport(data);
    } catch (error) {
      // Closing fails if the file is already closed, or if its stream has failed.
      await file.close().catch(() => undefined);
      await deleteArchiveFiles();
      if (error instanceof ArchiveError) {
        return {
          isFailure: true,
          message: t('privacy.export.tooLarge', { path: error.memberPath }),
        };
      }
      throw error;
    }
  });
}
