import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { MissingEntry } from '~/components/MissingEntry';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { ScreenProps } from '~/navigation/routes';
import { loadEntryForm } from '~/stores/entryForm';

import { EntryEditor } from './EntryEditor';

export function EntryEditScreen({ navigation, route }: ScreenProps<'EntryEdit'>) {
  const { t } = useTranslation();
  const { entryId, jobId, taxonId } = route.params ?? {};
  const formState = useAsyncData(
    useCallback(() => loadEntryForm({ entryId, jobId, taxonId }), [entryId, jobId, taxonId]),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(entryId === undefined ? 'dex.form.newTitle' : 'common.screens.EntryEdit'),
    });
  }, [navigation, entryId, t]);

  return (
    <AsyncContent state={formState}>
      {(form) =>
        form === undefined ? <MissingEntry /> : <EntryEditor key={form.entryId} form={form} />
      }
    </AsyncContent>
  );
}
