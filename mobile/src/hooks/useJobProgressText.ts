import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { JobSchedule } from '~/lib/job';
import { useNetworkStore } from '~/stores/network';

/** Explains why a Job has no result yet. */
export function useJobProgressText({
  status,
  errorCode,
  errorMessage,
  nextAttemptAt,
}: JobSchedule): string {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (status !== 'failed' && !isOnline) {
    return t('identify.progress.offline');
  }
  // A loading model is asked again every few seconds, during which the text must not flicker.
  if (errorCode === 'modelLoading') {
    return t('identify.progress.modelLoading');
  }
  if (status === 'sending') {
    return t('identify.progress.sending');
  }
  if (errorCode === null) {
    return t('identify.progress.waiting');
  }
  const cause = t(`identify.progress.${errorCode}`, { message: errorMessage ?? '' });
  return status === 'failed'
    ? cause
    : `${cause} ${t('identify.progress.nextTry', { time: format(nextAttemptAt, 'HH:mm') })}`;
}
