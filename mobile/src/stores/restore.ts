import { MAX_FOLLOWS_PER_INSTALL } from '@spoorbook/contract';
import { t } from 'i18next';

import { mergeArchiveData, type MergeResult } from '~/db/archive/mergeArchiveData';
import { writeDatabase } from '~/db/database';
import { throwIfAborted } from '~/lib/abort';
import { ArchiveError } from '~/lib/archive/archiveError';
import { type Archive, openArchive } from '~/lib/archive/openArchive';
import { deleteArchiveFiles, pickArchive } from '~/platform/archiveFiles';

import { DATA_TOPICS, publishChange } from './changes';
import { syncFollows } from './followSync';
import { releasePhotos } from './photos';
import { loadPreferences } from './preferences';
import { countStoredPhotos, restorePhotoFiles, withPhotoFileRollback } from './restorePhotos';
import { dismissToast } from './toast';
import { runTransfer, type TransferContext, type TransferOutcome } from './transfer';

const REPORTED_KINDS = ['entry', 'photo', 'page', 'follow', 'message', 'job', 'draft'] as const;

function describeRestore(result: MergeResult, photoCount: number): TransferOutcome {
  const counts = { ...result.counts, photo: photoCount };
  const items = REPORTED_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => t(`privacy.counts.${kind}`, { count: counts[kind] }))
    .join(', ');
  const warnings: string[] = [];
  if (result.skippedFollowCount > 0) {
    const values = { count: result.skippedFollowCount, limit: MAX_FOLLOWS_PER_INSTALL };
    warnings.push(t('privacy.restore.skippedFollows', values));
  }
  if (result.skippedTrayPhotoCount > 0) {
    warnings.push(t('privacy.restore.skippedTrayPhotos', { count: result.skippedTrayPhotoCount }));
  }
  return {
    message: items === '' ? t('privacy.restore.nothingNew') : t('privacy.restore.done', { items }),
    warnings,
  };
}

/** Files are written before their rows, so an interruption leaves only files that the sweep deletes. */
async function restoreArchive(
  archive: Archive,
  context: TransferContext,
): Promise<TransferOutcome> {
  const previousPhotoCount = await countStoredPhotos(archive);
  const result = await withPhotoFileRollback(async () => {
    await restorePhotoFiles(archive, context);
    return writeDatabase(async (db) => {
      const mergeResult = await mergeArchiveData(db, archive.data, (completedCount, totalCount) => {
        throwIfAborted(context.signal);
        context.reportProgress({ unit: 'entries', completedCount, totalCount });
      });
      throwIfAborted(context.signal);
      return mergeResult;
    });
  });
  publishChange(DATA_TOPICS);
  await loadPreferences();
  await releasePhotos(result.releasablePhotoIds);
  void syncFollows();
  return describeRestore(result, (await countStoredPhotos(archive)) - previousPhotoCount);
}

/** Lets the user pick an export and adds it to the device. A refused file changes nothing. */
export function restoreFromExport(): Promise<void> {
  return runTransfer('restore', async (context) => {
    // Completes a deletion that still offers Undo, so that it cannot delete a restored photo later.
    dismissToast();
    const file = await pickArchive(context.signal);
    if (file === undefined) {
      return undefined;
    }
    try {
      return await restoreArchive(await openArchive(file), context);
    } catch (error) {
      if (!(error instanceof ArchiveError)) {
        throw error;
      }
      const values = {
        name: file.name ?? t('privacy.restore.unnamedFile'),
        path: error.memberPath,
      };
      const problem = t(`privacy.restore.problems.${error.problem}`, values);
      return { isFailure: true, message: t('privacy.restore.refused', { problem }) };
    } finally {
      await deleteArchiveFiles();
    }
  });
}
