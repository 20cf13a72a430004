import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useJobCounts } from '~/hooks/useJobCounts';
import { useRootNavigation } from '~/navigation/routes';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const COUNT_NAMES = ['unread', 'waiting', 'failed'] as const;

export function QueueStrip() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const counts = useJobCounts();
  const phrases = COUNT_NAMES.flatMap((name) =>
    counts?.[name] ? t(`identify.strip.${name}`, { count: counts[name] }) : [],
  );

  if (phrases.length === 0) {
    return null;
  }
  const summary = t('identify.strip.summary', { counts: phrases.join(', ') });
  return (
    <Pressable
      role="button"
      aria-label={summary}
      onPress={() => navigation.navigate('Queue')}
      className="min-h-11 flex-row items-center gap-2 bg-emerald-700 px-4 py-1 active:opacity-80"
    >
      <Icon name={counts?.unread ? 'checkmark-circle-outline' : 'time-outline'} color="white" />
      <Text numberOfLines={2} className="flex-1 font-medium text-white">
        {summary}
      </Text>
      <Icon name="chevron-forward" size={18} color="white" />
    </Pressable>
  );
}
