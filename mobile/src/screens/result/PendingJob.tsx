import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TaxonPicker } from '~/components/TaxonPicker';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { Text } from '~/components/ui/Text';
import { usePalette } from '~/components/ui/usePalette';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useJobProgressText } from '~/hooks/useJobProgressText';
import { isRetryable, type Job } from '~/lib/job';
import { retryJob } from '~/stores/jobs';
import { useNetworkStore } from '~/stores/network';

import { ResultPhotos } from './ResultPhotos';
import { useJobActions } from './useJobActions';

/** Shows a Job that is queued, sending or failed. */
export function PendingJob({ job }: { job: Job }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const progressText = useJobProgressText(job);
  const { openEntryEditor } = useJobActions(job);
  const retry = useAsyncAction(() => retryJob(job.id));
  const [isSearching, setIsSearching] = useState(false);

  const isInProgress = isOnline && !isRetryable(job);
  const retryAction = { label: t('common.actions.retry'), onPress: retry.run };
  const nameButton = (
    <Button
      variant="secondary"
      label={t('identify.result.nameYourself')}
      onPress={() => setIsSearching(true)}
    />
  );

  return (
    <>
      <ScrollScreen footer={isInProgress ? undefined : nameButton}>
        <ResultPhotos photos={job.photos} />
        {isInProgress ? (
          <View aria-live="polite" className="grow items-center justify-center gap-2 p-8">
            <ActivityIndicator aria-hidden size="large" color={palette.accent} />
            <Text role="heading" variant="title" className="mt-2 text-center">
              {t('identify.status.sending')}
            </Text>
            <Text className="text-center text-caption">{progressText}</Text>
          </View>
        ) : (
          <EmptyState
            icon={job.status === 'failed' ? 'alert-circle-outline' : 'time-outline'}
            title={t(`identify.status.${job.status}`)}
            hint={progressText}
            action={isRetryable(job) ? retryAction : undefined}
          />
        )}
      </ScrollScreen>
      <TaxonPicker
        isVisible={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={openEntryEditor}
      />
    </>
  );
}
