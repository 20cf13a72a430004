import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { MonthChips } from '~/components/MonthChips';
import { TabScreen } from '~/components/TabScreen';
import { EmptyState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { Pill } from '~/components/ui/Pill';
import { Sheet } from '~/components/ui/Sheet';
import { useStartingArea } from '~/hooks/useStartingArea';
import { formatMonth } from '~/lib/months';
import { formatPosition } from '~/lib/position';
import { useRootNavigation } from '~/navigation/routes';

import { AreaSheet } from './AreaSheet';
import { AreaTaxonList } from './AreaTaxonList';

export function ExploreScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const areaState = useStartingArea();
  const area = areaState.data;
  const [month, setMonth] = useState(() => new Date().getMonth() + 1);
  const [openSheet, setOpenSheet] = useState<'month' | 'area'>();
  const openAreaSheet = () => setOpenSheet('area');
  const closeSheet = () => setOpenSheet(undefined);

  const actions = (
    <>
      <Pill
        icon="walk-outline"
        label={t('explore.simulator')}
        onPress={() => navigation.navigate('Simulator')}
      />
      <IconButton
        icon="search-outline"
        label={t('common.screens.SpeciesSearch')}
        onPress={() => navigation.navigate('SpeciesSearch')}
      />
    </>
  );
  const toolbar = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pb-1"
    >
      <Pill
        icon="calendar-outline"
        label={formatMonth(month)}
        accessibilityLabel={t('explore.changeMonth', { month: formatMonth(month) })}
        onPress={() => setOpenSheet('month')}
      />
      <Pill
        icon="location-outline"
        label={
          area
            ? t('explore.areaSummary', {
                position: formatPosition(area.centre),
                radiusKm: area.radiusKm,
              })
            : t('explore.noArea')
        }
        onPress={openAreaSheet}
      />
    </ScrollView>
  );

  return (
    <TabScreen title={t('common.screens.Explore')} actions={actions} toolbar={toolbar}>
      <AsyncContent state={areaState}>
        {(loadedArea) =>
          loadedArea ? (
            <AreaTaxonList
              key={JSON.stringify(loadedArea)}
              area={loadedArea}
              month={month}
              onChangeArea={openAreaSheet}
            />
          ) : (
            <ScrollView contentContainerClassName="grow">
              <EmptyState
                icon="map-outline"
                title={t('explore.start.title')}
                hint={t('explore.start.hint')}
                action={{ label: t('explore.chooseArea'), onPress: openAreaSheet }}
              />
            </ScrollView>
          )
        }
      </AsyncContent>
      <Sheet
        title={t('explore.chooseMonth')}
        isVisible={openSheet === 'month'}
        onClose={closeSheet}
      >
        <ScrollView contentContainerClassName="p-4">
          <MonthChips
            role="radio"
            selectedMonths={[month]}
            onPress={(newMonth) => {
              setMonth(newMonth);
              closeSheet();
            }}
          />
        </ScrollView>
      </Sheet>
      <AreaSheet isVisible={openSheet === 'area'} initialArea={area} onClose={closeSheet} />
    </TabScreen>
  );
}
