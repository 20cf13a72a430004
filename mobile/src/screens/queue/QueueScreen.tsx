import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AsyncContent } from '~/components/AsyncContent';
import { IdentifyEmptyState } from '~/components/IdentifyEmptyState';
import { useAsyncData } from '~/hooks/useAsyncData';
import { loadJobSummaries } from '~/stores/jobs';

import { JobRow } from './JobRow';

export function QueueScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AsyncContent state={useAsyncData(loadJobSummaries, ['jobs'])}>
      {(jobs) =>
        jobs.length === 0 ? (
          <IdentifyEmptyState
            icon="time-outline"
            title={t('identify.queue.emptyTitle')}
            hint={t('identify.queue.emptyHint')}
          />
        ) : (
          <FlashList
            data={jobs}
            keyExtractor={(job) => job.id}
            renderItem={({ item }) => <JobRow job={item} />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )
      }
    </AsyncContent>
  );
}
