import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeArt } from '~/components/BadgeArt';
import { Card } from '~/components/ui/Card';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import type { BadgeProgress } from '~/lib/badge';
import { formatInstantDate } from '~/lib/instant';

export function BadgeCard({ badge }: { badge: BadgeProgress }) {
  const { t } = useTranslation();
  const { code, earnedAt, count, target } = badge;
  const name = t(`badges.${code}.name`);
  return (
    <Card accessible className="min-w-36 grow basis-2/5 items-center gap-1 p-4">
      <BadgeArt code={code} size={84} isLocked={earnedAt === null} />
      <Text variant="rowTitle" className="mt-1 text-center">
        {name}
      </Text>
      <Text variant="caption" className="grow text-center">
        {t(`badges.${code}.criterion`)}
      </Text>
      {earnedAt === null ? (
        <View className="mt-2 gap-1 self-stretch">
          <ProgressBar fraction={count / target} label={name} />
          <Text variant="caption" className="text-center">
            {t('badges.progress', { count, target })}
          </Text>
        </View>
      ) : (
        <Text variant="caption" className="mt-2 text-center font-semibold text-link">
          {t('badges.earnedOn', { date: formatInstantDate(earnedAt) })}
        </Text>
      )}
    </Card>
  );
}
