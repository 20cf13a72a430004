import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type EntrySummary, formatPlace } from '~/lib/entry';
import { formatCalendarDate } from '~/lib/wallClock';

import { TaxonRow } from './TaxonRow';
import { Thumbnail } from './Thumbnail';
import { Icon } from './ui/Icon';

/** Shows whether `entry` is a favourite and whether it has a note. */
export function EntryIndicators({ entry }: { entry: EntrySummary }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      {entry.hasNote && (
        <View role="img" aria-label={t('dex.entry.hasNote')}>
          <Icon name="document-text-outline" size={16} color="caption" />
        </View>
      )}
      {entry.favourite && (
        <View role="img" aria-label={t('dex.entry.favourite')}>
          <Icon name="star" size={16} color="favourite" />
        </View>
      )}
    </View>
  );
}

interface EntryRowProps {
  entry: EntrySummary;
  /** Replaces the indicators at the right edge. */
  trailing?: ReactNode;
}

/** The content of a list row. Wrap it in a PressableRow or a DeletableRow to make it interactive. */
export function EntryRow({ entry, trailing }: EntryRowProps) {
  return (
    <TaxonRow
      taxon={entry.taxon}
      leading={<Thumbnail photoId={entry.coverPhotoId} photoCount={entry.photoCount} />}
      caption={[formatCalendarDate(entry.observedAt), formatPlace(entry)]
        .filter(Boolean)
        .join(' · ')}
      trailing={trailing ?? <EntryIndicators entry={entry} />}
    />
  );
}
