import { writeDatabase } from '~/db/database';
import { deleteDraft, saveDraft } from '~/db/drafts';
import type { DraftTarget } from '~/lib/draft';

import { showErrorToast } from './errorMessages';
import { releasePhotos } from './photos';

/**
 * Returns a function that stores a form's changes. It is not debounced, because the app can be
 * closed at any time. Changes that arrive while a write is queued share that write.
 */
export function createDraftWriter(target: DraftTarget): (changes: object) => void {
  let latestChanges: object = {};
  let isWriteQueued = false;
  return (changes) => {
    latestChanges = changes;
    if (isWriteQueued) {
      return;
    }
    isWriteQueued = true;
    writeDatabase((db) => {
      isWriteQueued = false;
      return saveDraft(db, target, latestChanges);
    }).catch((error: unknown) => {
      isWriteQueued = false;
      showErrorToast(error);
    });
  };
}

export async function discardDraft(target: DraftTarget): Promise<void> {
  await releasePhotos(await writeDatabase((db) => deleteDraft(db, target)));
}
