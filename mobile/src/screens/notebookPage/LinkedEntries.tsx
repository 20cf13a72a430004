import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { EntryRow } from '~/components/EntryRow';
import { IconButton } from '~/components/ui/IconButton';
import { MenuRow } from '~/components/ui/MenuRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Sheet } from '~/components/ui/Sheet';
import { useAsyncData } from '~/hooks/useAsyncData';
import { getDisplayName } from '~/lib/taxon';
import { toggleItem } from '~/lib/toggleItem';
import { useRootNavigation } from '~/navigation/routes';
import { loadEntrySummaries } from '~/stores/dex';

import { EntryChecklist } from './EntryChecklist';

interface LinkedEntriesProps {
  entryIds: string[];
  onChange: (entryIds: string[]) => void;
}

export function LinkedEntries({ entryIds, onChange }: LinkedEntriesProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: entries = [] } = useAsyncData(
    useCallback(() => loadEntrySummaries(entryIds), [entryIds]),
    ['entries', 'taxa'],
  );
  const toggleEntry = (entryId: string) => onChange(toggleItem(entryIds, entryId));
  const closeSheet = () => setIsSheetOpen(false);
  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  return (
    <>
      <SectionHeader title={t('notebook.linkedSightings')} />
      {entries.map((entry) => (
        <View
          key={entry.id}
          className="flex-row items-center border-b border-inset bg-surface pr-1"
        >
          <Pressable
            role="button"
            onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
            className="flex-1 active:opacity-60"
          >
            <EntryRow entry={entry} trailing={false} />
          </Pressable>
          <IconButton
            variant="plain"
            color="caption"
            icon="close-circle"
            label={t('notebook.unlink', { name: getDisplayName(entry.taxon) })}
            onPress={() => toggleEntry(entry.id)}
          />
        </View>
      ))}
      <MenuRow icon="link-outline" label={t('notebook.linkSightings')} onPress={openSheet} />
      <Sheet
        isFullHeight
        title={t('notebook.linkSightings')}
        isVisible={isSheetOpen}
        onClose={closeSheet}
      >
        <EntryChecklist checkedIds={entryIds} onToggle={toggleEntry} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
