import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotebookPage } from '~/lib/notebookPage';
import { formatCalendarDate } from '~/lib/wallClock';

import { Text } from './ui/Text';

/** More than two lines can show, and far less than a long page would cost to lay out. */
const PREVIEW_LENGTH = 300;

/** The content of a list row. Wrap it in a PressableRow or a DeletableRow to make it interactive. */
export function NotebookPageRow({ page, hasDraft }: { page: NotebookPage; hasDraft?: boolean }) {
  const { t } = useTranslation();
  const details = [
    hasDraft && t('notebook.unsavedChanges'),
    page.entryIds.length > 0 && t('dex.sightingCount', { count: page.entryIds.length }),
  ];
  return (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="rowTitle">{formatCalendarDate(page.date)}</Text>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      <Text numberOfLines={2}>
        {page.body.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
      </Text>
    </View>
  );
}
