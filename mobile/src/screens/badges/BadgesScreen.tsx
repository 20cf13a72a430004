import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { useAsyncData } from '~/hooks/useAsyncData';
import { type Achievements, loadAchievements } from '~/stores/badges';

import { BadgeCard } from './BadgeCard';

function AchievementList({ badges, currentStreak, bestStreak }: Achievements) {
  const { t } = useTranslation();
  const earnedCount = badges.filter((badge) => badge.earnedAt !== null).length;
  return (
    <ScrollScreen>
      <Card accessible tabIndex={0} className="mx-4 mt-4 flex-row items-center gap-3 p-4">
        <Icon name="flame" size={36} color={currentStreak > 0 ? 'favourite' : 'caption'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="title">{t('dex.streak', { count: currentStreak })}</Text>
            <Text>{t('badges.bestStreak', { count: bestStreak })}</Text>
          </View>
          <Text variant="caption">{t('badges.streakHint')}</Text>
        </View>
      </Card>
      <SectionHeader title={t('badges.earnedCount', { earnedCount, total: badges.length })} />
      <View className="flex-row flex-wrap gap-2 px-4">
        {badges.map((badge) => (
          <BadgeCard key={badge.code} badge={badge} />
        ))}
      </View>
    </ScrollScreen>
  );
}

export function BadgesScreen() {
  const achievements = useAsyncData(loadAchievements, ['entries', 'taxa']);
  return (
    <AsyncContent state={achievements}>{(data) => <AchievementList {...data} />}</AsyncContent>
  );
}
