import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftForm, hasChanges } from '~/lib/draft';
import { publishChange } from '~/stores/changes';
import { requestConfirmation } from '~/stores/dialog';
import { createDraftWriter, discardDraft } from '~/stores/drafts';
import { showErrorToast } from '~/stores/errorMessages';
import { showToast } from '~/stores/toast';

interface DraftFormState<Values> {
  values: Values;
  /** True while the form shows changes from an earlier visit. */
  isRestored: boolean;
  updateValues: (changes: Partial<Values>) => void;
  /** Asks for confirmation, then returns to the base values. */
  discardChanges: () => Promise<void>;
  /** `save` must delete the draft in its transaction. After it succeeds, the form ignores input. */
  submitValues: (save: (values: Values) => Promise<void>) => Promise<void>;
}

/** Holds the values of `form`, and stores each change as a draft that outlives the app's process. */
export function useDraftForm<Values extends object>(
  form: DraftForm<Values>,
): DraftFormState<Values> {
  const { t } = useTranslation();
  const { target, baseValues, isNew, draft } = form;
  const initialChanges: Partial<Values> = isNew ? baseValues : {};
  const [changes, setChanges] = useState({ ...initialChanges, ...draft });
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [writeDraft] = useState(() => createDraftWriter(target));
  // An asynchronous handler, such as a photo import, calls `updateValues` from an earlier render.
  const changesRef = useRef(changes);
  const isSubmittedRef = useRef(false);

  const replaceChanges = (nextChanges: Partial<Values>) => {
    changesRef.current = nextChanges;
    setChanges(nextChanges);
  };

  const handleUnmount = useEffectEvent(() => {
    if (isSubmittedRef.current) {
      return;
    }
    if (hasChanges(baseValues, changesRef.current)) {
      showToast({ message: t('dex.draft.kept') });
    } else {
      discardDraft(target).catch(showErrorToast);
    }
    // The Entry and Notebook screens show whether a draft exists.
    publishChange(['notebook']);
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    values: { ...baseValues, ...changes },
    isRestored,
    updateValues: (newChanges) => {
      if (!isSubmittedRef.current) {
        replaceChanges({ ...changesRef.current, ...newChanges });
        writeDraft(hasChanges(baseValues, changesRef.current) ? changesRef.current : {});
      }
    },
    discardChanges: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('dex.draft.discardTitle'),
        message: t('dex.draft.discardMessage'),
        confirmLabel: t('dex.draft.discard'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await discardDraft(target);
        replaceChanges(initialChanges);
        setIsRestored(false);
      }
    },
    submitValues: async (save) => {
      if (isSubmittedRef.current) {
        return;
      }
      isSubmittedRef.current = true;
      try {
        await save({ ...baseValues, ...changesRef.current });
      } catch (error) {
        isSubmittedRef.current = false;
        throw error;
      }
    },
  };
}
