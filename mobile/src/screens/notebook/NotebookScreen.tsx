import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { NotebookPageRow } from '~/components/NotebookPageRow';
import { Banner } from '~/components/ui/Banner';
import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { DeletableRow } from '~/components/ui/DeletableRow';
import { EmptyState } from '~/components/ui/EmptyState';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import { formatCalendarDate } from '~/lib/wallClock';
import { useRootNavigation } from '~/navigation/routes';
import { deletePageWithUndo, loadNotebook, type Notebook } from '~/stores/notebook';

function PageList({ pages }: Pick<Notebook, 'pages'>) {
  const navigation = useRootNavigation();
  const deletion = useAsyncAction(deletePageWithUndo);
  return (
    <FlashList
      data={pages}
      keyExtractor={(page) => page.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: page }) => (
        <DeletableRow
          itemName={formatCalendarDate(page.date)}
          onPress={() => navigation.navigate('NotebookPage', { pageId: page.id })}
          onDelete={() => deletion.run(page.id)}
        >
          <NotebookPageRow page={page} hasDraft={page.hasDraft} />
        </DeletableRow>
      )}
    />
  );
}

function NotebookContent({ pages, hasNewPageDraft }: Notebook) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openNewPage = () => navigation.navigate('NotebookPage');
  const writeAction = { label: t('notebook.writePage'), onPress: openNewPage };
  return (
    <>
      {hasNewPageDraft && (
        <Banner
          tone="info"
          icon="create-outline"
          message={t('notebook.unsavedPage')}
          action={{ label: t('dex.draft.resume'), onPress: openNewPage }}
        />
      )}
      {pages.length === 0 ? (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon="book-outline"
            title={t('notebook.emptyTitle')}
            hint={t('notebook.emptyHint')}
            action={writeAction}
          />
        </ScrollView>
      ) : (
        <>
          <PageList pages={pages} />
          <BottomBar>
            <Button icon="create-outline" {...writeAction} />
          </BottomBar>
        </>
      )}
    </>
  );
}

export function NotebookScreen() {
  const notebook = useAsyncData(loadNotebook, ['notebook']);
  return <AsyncContent state={notebook}>{(data) => <NotebookContent {...data} />}</AsyncContent>;
}
