import { useTranslation } from 'react-i18next';

import { ErrorState } from '~/components/ErrorState';
import { EmptyState } from '~/components/ui/EmptyState';
import { LoadingState } from '~/components/ui/LoadingState';
import type { AsyncData } from '~/hooks/useAsyncData';
import { DatabaseLockedError } from '~/lib/storageErrors';

/** Shown until the database is open. */
export function StartupScreen({ startup }: { startup: AsyncData<void> }) {
  const { t } = useTranslation();
  if (startup.status !== 'error') {
    return <LoadingState />;
  }
  if (startup.error instanceof DatabaseLockedError) {
    return (
      <EmptyState
        icon="browsers-outline"
        title={t('common.startup.lockedTitle')}
        hint={t('common.startup.lockedHint')}
        action={{ label: t('common.actions.retry'), onPress: startup.retry }}
      />
    );
  }
  return <ErrorState error={startup.error} onRetry={startup.retry} />;
}
