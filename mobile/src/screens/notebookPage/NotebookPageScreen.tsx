import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { EmptyState } from '~/components/ui/EmptyState';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { ScreenProps } from '~/navigation/routes';
import { loadNewPageForm, loadPageForm } from '~/stores/notebook';

import { PageEditor } from './PageEditor';

export function NotebookPageScreen({ navigation, route }: ScreenProps<'NotebookPage'>) {
  const { t } = useTranslation();
  const { pageId, entryId } = route.params ?? {};
  const formState = useAsyncData(
    useCallback(
      () => (pageId === undefined ? loadNewPageForm(entryId) : loadPageForm(pageId)),
      [pageId, entryId],
    ),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(pageId === undefined ? 'notebook.newPage' : 'common.screens.NotebookPage'),
    });
  }, [navigation, pageId, t]);

  return (
    <AsyncContent state={formState}>
      {(form) =>
        form === undefined ? (
          <EmptyState
            icon="book-outline"
            title={t('notebook.missingTitle')}
            hint={t('notebook.missingHint')}
          />
        ) : (
          <PageEditor key={form.pageId} form={form} />
        )
      }
    </AsyncContent>
  );
}
