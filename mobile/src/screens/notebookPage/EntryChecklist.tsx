import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { DexSearchField } from '~/components/DexSearchField';
import { EntryRow } from '~/components/EntryRow';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Icon } from '~/components/ui/Icon';
import { PressableRow } from '~/components/ui/PressableRow';
import { useDexSearch } from '~/hooks/useDexSearch';
import type { EntrySummary } from '~/lib/entry';

interface EntryChecklistProps {
  checkedIds: string[];
  onToggle: (entryId: string) => void;
  onDone: () => void;
}

export function EntryChecklist({ checkedIds, onToggle, onDone }: EntryChecklistProps) {
  const { t } = useTranslation();
  const { search, result, updateSearch, loadMoreRows } = useDexSearch();

  const renderEntry = ({ item: entry }: { item: EntrySummary }) => {
    const isChecked = checkedIds.includes(entry.id);
    const checkmark = isChecked ? (
      <Icon name="checkmark-circle" size={24} />
    ) : (
      <Icon name="ellipse-outline" size={24} color="caption" />
    );
    return (
      <PressableRow role="checkbox" aria-checked={isChecked} onPress={() => onToggle(entry.id)}>
        <EntryRow entry={entry} trailing={checkmark} />
      </PressableRow>
    );
  };

  return (
    <>
      <View className="border-b border-inset px-4 py-2">
        <DexSearchField text={search.text} onChange={(text) => updateSearch({ text })} />
      </View>
      <AsyncContent state={result}>
        {({ entries }) => (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={renderEntry}
            ListEmptyComponent={
              <EmptyState
                icon="paw-outline"
                title={t('notebook.noSightingsTitle')}
                hint={t('notebook.noSightingsHint')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onEndReached={() => loadMoreRows(entries.length)}
          />
        )}
      </AsyncContent>
      <View className="border-t border-outline px-4 py-3">
        <Button label={t('common.actions.done')} onPress={onDone} />
      </View>
    </>
  );
}
