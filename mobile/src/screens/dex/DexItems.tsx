import { useTranslation } from 'react-i18next';

import { EntryIndicators, EntryRow } from '~/components/EntryRow';
import { TaxonRow } from '~/components/TaxonRow';
import { Thumbnail } from '~/components/Thumbnail';
import { DeletableRow } from '~/components/ui/DeletableRow';
import { PressableRow } from '~/components/ui/PressableRow';
import type { EntrySummary } from '~/lib/entry';
import type { LifeListItem } from '~/lib/lifeList';
import { getDisplayName } from '~/lib/taxon';
import { formatCalendarDate } from '~/lib/wallClock';
import { useRootNavigation } from '~/navigation/routes';
import { deleteEntryWithUndo } from '~/stores/entries';
import { showErrorToast } from '~/stores/errorMessages';

import { DexTile } from './DexTile';

interface ItemProps<Item> {
  item: Item;
  index: number;
  isGrid: boolean;
}

export function SightingItem({ item: entry, index, isGrid }: ItemProps<EntrySummary>) {
  const navigation = useRootNavigation();
  const openEntry = () => navigation.navigate('Entry', { entryId: entry.id });
  if (isGrid) {
    return (
      <DexTile
        index={index}
        taxon={entry.taxon}
        photoId={entry.coverPhotoId}
        caption={formatCalendarDate(entry.observedAt)}
        trailing={<EntryIndicators entry={entry} />}
        onPress={openEntry}
      />
    );
  }
  const name = getDisplayName(entry.taxon);
  return (
    <DeletableRow
      itemName={name}
      onPress={openEntry}
      onDelete={() => void deleteEntryWithUndo(entry.id, name).catch(showErrorToast)}
    >
      <EntryRow entry={entry} />
    </DeletableRow>
  );
}

export function SpeciesItem({ item, index, isGrid }: ItemProps<LifeListItem>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { taxon, coverPhotoId } = item;
  const openSpecies = () => navigation.navigate('Species', { taxonId: taxon.id });
  const caption = [
    t('dex.sightingCount', { count: item.entryCount }),
    t('dex.firstSeen', { date: formatCalendarDate(item.firstObservedAt) }),
  ].join(isGrid ? '\n' : ' · ');
  return isGrid ? (
    <DexTile
      index={index}
      taxon={taxon}
      photoId={coverPhotoId}
      caption={caption}
      onPress={openSpecies}
    />
  ) : (
    <PressableRow onPress={openSpecies}>
      <TaxonRow
        taxon={taxon}
        leading={<Thumbnail photoId={coverPhotoId} />}
        caption={caption}
        trailing={false}
      />
    </PressableRow>
  );
}
