import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Pill } from '~/components/ui/Pill';
import { Text } from '~/components/ui/Text';
import { usePalette } from '~/components/ui/usePalette';
import type { UnansweredQuestion } from '~/stores/chat';
import { getErrorCategory } from '~/stores/errorMessages';
import { useNetworkStore } from '~/stores/network';

interface FailureActions {
  onRetry: () => void;
  onEdit: () => void;
}

function WaitingNotice() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <Text className="shrink text-base text-caption">{t('ask.waiting')}</Text>
    </View>
  );
}

function FailureNotice({ error, onRetry, onEdit }: FailureActions & { error: unknown }) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle-outline" color="danger" />
        <View className="shrink">
          <Text variant="rowTitle">{t('ask.failed')}</Text>
          <Text>{t(`common.errors.${getErrorCategory(error, isOnline)}.title`)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Pill icon="refresh-outline" label={t('common.actions.retry')} onPress={onRetry} />
        <Pill icon="create-outline" label={t('ask.editQuestion')} onPress={onEdit} />
      </View>
    </>
  );
}

export function AnswerStatus({
  question,
  ...actions
}: FailureActions & { question: UnansweredQuestion }) {
  return (
    <Card className="max-w-[92%] gap-1 self-start rounded-bl-md px-4 py-2.5">
      {question.status === 'sending' ? (
        <WaitingNotice />
      ) : (
        <FailureNotice error={question.error} {...actions} />
      )}
    </Card>
  );
}
