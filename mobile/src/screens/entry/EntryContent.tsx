import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotebookPageRow } from '~/components/NotebookPageRow';
import { TaxonRow } from '~/components/TaxonRow';
import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { MenuRow } from '~/components/ui/MenuRow';
import { PressableRow } from '~/components/ui/PressableRow';
import { RankChip } from '~/components/ui/RankChip';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { getDisplayName } from '~/lib/taxon';
import { useRootNavigation } from '~/navigation/routes';
import { requestConfirmation } from '~/stores/dialog';
import { deleteEntryPermanently, type EntryDetails } from '~/stores/entries';
import { enqueueReidentification } from '~/stores/jobs';
import { showToast } from '~/stores/toast';

import { EntryPhotos } from './EntryPhotos';
import { ObservationDetails } from './ObservationDetails';

export function EntryContent({ entry, taxon, pages, hasDraft }: EntryDetails) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const entryId = entry.id;
  const openEditor = () => navigation.navigate('EntryEdit', { entryId });

  // A second editor of the same page would overwrite the changes made in the first.
  const openPage = (pageId: string | undefined) => {
    const { routes, index } = navigation.getState();
    const editorIndex = routes.findIndex(
      ({ name, params = {} }) =>
        name === 'NotebookPage' && ('pageId' in params ? params.pageId : undefined) === pageId,
    );
    if (editorIndex === -1) {
      navigation.navigate('NotebookPage', pageId === undefined ? { entryId } : { pageId });
    } else {
      navigation.pop(index - editorIndex);
    }
  };

  const reidentification = useAsyncAction(async () => {
    navigation.navigate('Result', { jobId: await enqueueReidentification(entryId) });
  });

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('dex.entry.deleteTitle'),
      message: t('dex.entry.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaving first avoids a flash of the screen for a missing Entry.
      navigation.goBack();
      await deleteEntryPermanently(entryId);
      showToast({ message: t('dex.entry.deleted', { name: getDisplayName(taxon) }) });
    }
  });

  return (
    <ScrollScreen
      footer={
        <Button icon="create-outline" label={t('common.actions.edit')} onPress={openEditor} />
      }
    >
      {hasDraft && (
        <Banner
          tone="info"
          icon="create-outline"
          message={t('dex.draft.pending')}
          action={{ label: t('dex.draft.resume'), onPress: openEditor }}
        />
      )}
      <EntryPhotos photoIds={entry.photoIds} />
      <PressableRow onPress={() => navigation.navigate('Species', { taxonId: taxon.id })}>
        <TaxonRow
          taxon={taxon}
          trailing={
            <View className="flex-row items-center gap-1">
              {taxon.rank !== 'species' && <RankChip rank={taxon.rank} />}
              <Icon name="chevron-forward" size={18} color="caption" />
            </View>
          }
        />
      </PressableRow>
      <ObservationDetails entry={entry} />

      <SectionHeader title={t('common.screens.Notebook')} />
      {pages.map((page) => (
        <PressableRow key={page.id} onPress={() => openPage(page.id)}>
          <NotebookPageRow page={page} />
        </PressableRow>
      ))}
      <MenuRow
        hasChevron
        icon="book-outline"
        label={t('dex.entry.writePage')}
        onPress={() => openPage(undefined)}
      />

      <SectionHeader title={t('dex.entry.manage')} />
      {entry.photoIds.length > 0 && (
        <MenuRow
          hasChevron
          icon="scan-outline"
          label={t('dex.entry.reidentify')}
          caption={t('dex.entry.reidentifyHint')}
          onPress={reidentification.run}
        />
      )}
      <MenuRow
        isDestructive
        icon="trash-outline"
        label={t('dex.entry.delete')}
        onPress={deletion.run}
      />
    </ScrollScreen>
  );
}
