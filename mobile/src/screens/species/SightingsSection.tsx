import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { EntryRow } from '~/components/EntryRow';
import { Button } from '~/components/ui/Button';
import { PressableRow } from '~/components/ui/PressableRow';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useRootNavigation } from '~/navigation/routes';
import { loadEntriesUnderTaxon } from '~/stores/dex';

import { EmptySectionNote, PageSection } from './PageSection';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

export function SightingsSection({ taxonId }: { taxonId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const state = useAsyncData(
    useCallback(() => loadEntriesUnderTaxon(taxonId), [taxonId]),
    ['entries', 'taxa'],
  );
  return (
    <PageSection title={t('species.sightings.title')}>
      <AsyncContent state={state}>
        {(entries) => (
          <>
            {entries.length === 0 && <EmptySectionNote message={t('species.sightings.empty')} />}
            {entries.slice(0, rowCount).map((entry) => (
              <PressableRow
                key={entry.id}
                onPress={() => navigation.push('Entry', { entryId: entry.id })}
              >
                <EntryRow entry={entry} />
              </PressableRow>
            ))}
            {entries.length > rowCount && (
              <Button
                variant="plain"
                label={t('species.sightings.showMore', { count: entries.length - rowCount })}
                onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
              />
            )}
          </>
        )}
      </AsyncContent>
    </PageSection>
  );
}
