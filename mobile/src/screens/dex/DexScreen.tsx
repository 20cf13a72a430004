import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { TabScreen } from '~/components/TabScreen';
import { useDexSearch } from '~/hooks/useDexSearch';

import { DexActions } from './DexActions';
import { DexResults, isDexEmpty } from './DexResults';
import { DexToolbar } from './DexToolbar';
import { FilterSheet } from './FilterSheet';

export function DexScreen() {
  const { t } = useTranslation();
  const { search, result, updateSearch, loadMoreRows } = useDexSearch();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilterSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }, []);
  const isEmpty = result.data !== undefined && isDexEmpty(result.data);

  return (
    <TabScreen
      title={t('common.screens.Dex')}
      actions={<DexActions />}
      toolbar={
        !isEmpty && (
          <DexToolbar search={search} onChange={updateSearch} onOpenFilters={openFilterSheet} />
        )
      }
    >
      <AsyncContent state={result}>
        {(data) => (
          <DexResults result={data} onSearchChange={updateSearch} onEndReached={loadMoreRows} />
        )}
      </AsyncContent>
      {isFilterSheetOpen && (
        <FilterSheet
          filters={search.filters}
          matchCount={result.data?.entryCount ?? 0}
          onChange={(filters) => updateSearch({ filters })}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
