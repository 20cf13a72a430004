import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DexSearchField } from '~/components/DexSearchField';
import { IconButton } from '~/components/ui/IconButton';
import { Pill } from '~/components/ui/Pill';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { countActiveFilters } from '~/lib/dexSearch/filters';
import type { DexSearch, DexView } from '~/stores/dexSearch';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';

const VIEWS: DexView[] = ['sightings', 'lifeList'];

interface DexToolbarProps {
  search: DexSearch;
  onChange: (changes: Partial<DexSearch>) => void;
  onOpenFilters: () => void;
}

interface ViewPillsProps extends Omit<DexToolbarProps, 'search'> {
  selectedView: DexView;
  filterCount: number;
}

const LayoutToggle = memo(function LayoutToggle() {
  const { t } = useTranslation();
  const layout = usePreferenceStore((preferences) => preferences.dexLayout);
  const otherLayout = layout === 'list' ? 'grid' : 'list';
  const layoutChange = useAsyncAction(() => updatePreferences({ dexLayout: otherLayout }));
  return (
    <IconButton
      icon={`${otherLayout}-outline`}
      label={t(`dex.layouts.${otherLayout}`)}
      onPress={layoutChange.run}
    />
  );
});

const ViewPills = memo(function ViewPills({
  selectedView,
  filterCount,
  onChange,
  onOpenFilters,
}: ViewPillsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-between gap-2 px-4 py-1"
    >
      <View role="radiogroup" aria-label={t('dex.views.label')} className="flex-row gap-2">
        {VIEWS.map((view) => (
          <Pill
            key={view}
            role="radio"
            label={t(`dex.views.${view}`)}
            isSelected={view === selectedView}
            onPress={() => onChange({ view })}
          />
        ))}
      </View>
      <Pill
        icon="options-outline"
        label={
          filterCount > 0 ? t('dex.filters.active', { count: filterCount }) : t('dex.filters.title')
        }
        isSelected={filterCount > 0}
        onPress={onOpenFilters}
      />
    </ScrollView>
  );
});

export function DexToolbar({ search, ...handlers }: DexToolbarProps) {
  return (
    <>
      <View className="flex-row items-center gap-1 pl-4 pr-3">
        <View className="flex-1">
          <DexSearchField text={search.text} onChange={(text) => handlers.onChange({ text })} />
        </View>
        <LayoutToggle />
      </View>
      <ViewPills
        selectedView={search.view}
        filterCount={countActiveFilters(search.filters)}
        {...handlers}
      />
    </>
  );
}
