import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '~/components/Thumbnail';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useJobProgressText } from '~/hooks/useJobProgressText';
import { formatInstantDateTime } from '~/lib/instant';
import { isRetryable, type JobSummary } from '~/lib/job';
import { getDisplayName } from '~/lib/taxon';
import { type Conclusion, toPercent } from '~/lib/verdict';
import { useRootNavigation } from '~/navigation/routes';
import { cancelJob, confirmJobCancellation, retryJob } from '~/stores/jobs';

function ResultSummary({ conclusion, isRead }: { conclusion: Conclusion; isRead: boolean }) {
  const { t } = useTranslation();
  const { kind, answer } = conclusion;
  return (
    <>
      <Text variant="rowTitle">
        {answer
          ? t('identify.queue.answer', {
              name: getDisplayName(answer.taxon),
              percent: toPercent(answer.confidence),
            })
          : t(`identify.result.${kind}`)}
      </Text>
      <Text className={isRead ? undefined : 'font-semibold text-link'}>
        {t(isRead ? 'identify.queue.unsavedResult' : 'identify.queue.newResult')}
      </Text>
    </>
  );
}

function ProgressSummary({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="rowTitle" className={job.status === 'failed' ? 'text-danger' : undefined}>
        {t(`identify.status.${job.status}`)}
      </Text>
      <Text>{useJobProgressText(job)}</Text>
    </>
  );
}

export function JobRow({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const retry = useAsyncAction(() => retryJob(job.id));
  const cancellation = useAsyncAction(async () => {
    if (await confirmJobCancellation(job)) {
      await cancelJob(job.id);
    }
  });

  return (
    <View className="flex-row items-center border-b border-inset bg-surface pr-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Result', { jobId: job.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-1 active:opacity-60"
      >
        <Thumbnail photoId={job.firstPhotoId} photoCount={job.photoCount} />
        <View className="flex-1">
          {job.conclusion ? (
            <ResultSummary conclusion={job.conclusion} isRead={job.isRead} />
          ) : (
            <ProgressSummary job={job} />
          )}
          <Text variant="caption">{formatInstantDateTime(job.createdAt)}</Text>
        </View>
      </Pressable>
      {isRetryable(job) && (
        <IconButton icon="refresh" label={t('common.actions.retry')} onPress={retry.run} />
      )}
      <IconButton
        variant="plain"
        color="caption"
        icon="trash-outline"
        label={t('identify.discard.label')}
        onPress={cancellation.run}
      />
    </View>
  );
}
