import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { IdentifyEmptyState } from '~/components/IdentifyEmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { Job } from '~/lib/job';
import { getVerdict } from '~/lib/verdict';
import { type ScreenProps, useRootNavigation } from '~/navigation/routes';
import { cancelJob, confirmJobCancellation, loadJob } from '~/stores/jobs';

import { FinishedJob } from './FinishedJob';
import { PendingJob } from './PendingJob';

function DiscardButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const cancellation = useAsyncAction(async () => {
    if (await confirmJobCancellation(job)) {
      navigation.goBack();
      await cancelJob(job.id);
    }
  });
  return (
    <IconButton
      icon="trash-outline"
      label={t('identify.discard.label')}
      onPress={cancellation.run}
    />
  );
}

function JobContent({ job }: { job: Job | undefined }) {
  const { t } = useTranslation();
  if (job === undefined) {
    return (
      <IdentifyEmptyState
        icon="checkmark-done-outline"
        title={t('identify.result.missingTitle')}
        hint={t('identify.result.missingHint')}
      />
    );
  }
  return job.response ? (
    <FinishedJob key={job.id} job={job} verdict={getVerdict(job.response)} />
  ) : (
    <PendingJob job={job} />
  );
}

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>) {
  const { jobId } = route.params;
  const state = useAsyncData(
    useCallback(() => loadJob(jobId), [jobId]),
    ['jobs'],
  );
  const job = state.data;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: job && (() => <DiscardButton job={job} />) });
  }, [navigation, job]);

  return <AsyncContent state={state}>{() => <JobContent job={job} />}</AsyncContent>;
}
