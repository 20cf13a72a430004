import { MAX_FOLLOWS_PER_INSTALL } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import { formatInstantDateTime } from '~/lib/instant';
import { checkFollowsNow, getLastFollowCheckTime } from '~/stores/followChecks';
import { loadUnreadRecordCount } from '~/stores/follows';
import { showToast } from '~/stores/toast';

export function CheckStatus({ followCount }: { followCount: number }) {
  const { t } = useTranslation();
  const lastCheckedAt = useAsyncData(getLastFollowCheckTime, ['follows']).data;
  const check = useAsyncAction(async () => {
    await checkFollowsNow();
    const count = await loadUnreadRecordCount();
    showToast({
      message: count === 0 ? t('follows.list.nothingNew') : t('follows.unreadCount', { count }),
    });
  });
  return (
    <View className="items-center gap-1 px-4 pt-5">
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t('follows.list.checkNow')}
        isBusy={check.isRunning}
        onPress={check.run}
        className="mb-2"
      />
      {lastCheckedAt !== undefined && (
        <Text variant="caption" className="text-center">
          {t('follows.list.lastChecked', { time: formatInstantDateTime(lastCheckedAt) })}
        </Text>
      )}
      <Text variant="caption" className="text-center">
        {t('follows.list.usage', { followCount, limit: MAX_FOLLOWS_PER_INSTALL })}
      </Text>
      <Text variant="caption" className="text-center">
        {t('follows.list.swipeHint')}
      </Text>
    </View>
  );
}
