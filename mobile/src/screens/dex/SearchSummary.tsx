import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { Text } from '~/components/ui/Text';
import type { DateCriterion, Hemisphere } from '~/lib/dexSearch/dateRange';
import { formatAnnualRange, formatDateRange } from '~/lib/dexSearch/formatDateRange';
import type { DexSearchResult } from '~/stores/dexSearch';

/** Shows how the date phrase was read, and the number of matches. */
export function SearchSummary({ result }: { result: DexSearchResult }) {
  const { t } = useTranslation();
  const { query, hemispheres, entryCount, speciesCount } = result;

  const describeRange = (criterion: DateCriterion, hemisphere: Hemisphere): string => {
    const dates = criterion.isAnnual
      ? t('dex.search.anyYear', { dates: formatAnnualRange(criterion[hemisphere]) })
      : formatDateRange(criterion[hemisphere]);
    return hemispheres.includes('south') ? t(`dex.search.${hemisphere}`, { dates }) : dates;
  };
  const describeDates = (criterion: DateCriterion): string => {
    const lines = hemispheres.map((hemisphere) => describeRange(criterion, hemisphere));
    if (query.ambiguousWord !== undefined) {
      lines.push(t('dex.search.orWord', { word: query.ambiguousWord }));
    }
    return lines.join('\n');
  };

  return (
    <>
      {query.dates && (
        <Banner tone="info" icon="calendar-outline" message={describeDates(query.dates)} />
      )}
      {entryCount > 0 && (
        <Text role="status" aria-live="polite" variant="caption" className="px-4 py-2">
          {[
            t('dex.sightingCount', { count: entryCount }),
            t('dex.speciesCount', { count: speciesCount }),
          ].join(' · ')}
        </Text>
      )}
    </>
  );
}
