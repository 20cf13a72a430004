import { useCallback, useEffect, useState } from 'react';

import { EMPTY_FILTERS } from '~/lib/dexSearch/filters';
import { type DexSearch, type DexSearchResult, searchDex } from '~/stores/dexSearch';
import { getWipeSignal } from '~/stores/wipeSignal';

import { type AsyncData, useAsyncData } from './useAsyncData';

const INITIAL_LIMIT = 30;
const INITIAL_SEARCH: DexSearch = { text: '', filters: EMPTY_FILTERS, view: 'sightings' };

interface DexSearchState {
  search: DexSearch;
  result: AsyncData<DexSearchResult>;
  updateSearch: (changes: Partial<DexSearch>) => void;
  /** Loads more rows, given the number that the list already holds. */
  loadMoreRows: (rowCount: number) => void;
}

export function useDexSearch(): DexSearchState {
  const [search, setSearch] = useState(INITIAL_SEARCH);
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const result = useAsyncData(
    useCallback(() => searchDex(search, limit), [search, limit]),
    ['entries', 'taxa'],
  );
  const updateSearch = useCallback((changes: Partial<DexSearch>) => {
    setSearch((previousSearch) => ({ ...previousSearch, ...changes }));
    setLimit(INITIAL_LIMIT);
  }, []);
  // Each load starts from the first row, so doubling keeps the total cost of scrolling linear.
  const loadMoreRows = useCallback(
    (rowCount: number) =>
      setLimit((previousLimit) => (rowCount === previousLimit ? 2 * rowCount : previousLimit)),
    [],
  );

  // The text and the place filter are user data, which "Delete everything" must not leave behind.
  useEffect(() => {
    const wipeSignal = getWipeSignal();
    const resetSearch = () => setSearch(INITIAL_SEARCH);
    wipeSignal.addEventListener('abort', resetSearch);
    return () => wipeSignal.removeEventListener('abort', resetSearch);
  }, [search]);

  return { search, result, updateSearch, loadMoreRows };
}
