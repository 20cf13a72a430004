import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './ui/Text';

const MAX_DISPLAYED_COUNT = 999;

/** The number of unread follow records. Renders nothing for zero. */
export function UnreadCount({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('follows.unreadCount', { count })}
      className="min-w-6 items-center rounded-full bg-primary px-2 py-1"
    >
      <Text variant="caption" className="font-semibold text-white">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
