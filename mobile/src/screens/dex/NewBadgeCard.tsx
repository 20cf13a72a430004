import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { BadgeArt } from '~/components/BadgeArt';
import { Card } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useRootNavigation } from '~/navigation/routes';
import { dismissNewBadges, useNewBadgeStore } from '~/stores/badges';

/** Lets the editor's closing transition finish first. */
const ANIMATION_DELAY_MS = 300;

export function NewBadgeCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const codes = useNewBadgeStore((state) => state.codes);
  if (codes.length === 0) {
    return null;
  }
  const openBadges = () => {
    dismissNewBadges();
    navigation.navigate('Badges');
  };
  return (
    <Card aria-live="polite" className="mx-4 mt-3 flex-row items-start border-accent">
      <Pressable role="button" onPress={openBadges} className="flex-1 gap-3 p-3 active:opacity-60">
        {codes.map((code) => (
          <View key={code} className="flex-row items-center gap-3">
            <Animated.View entering={ZoomIn.delay(ANIMATION_DELAY_MS)}>
              <BadgeArt code={code} size={64} />
            </Animated.View>
            <View className="flex-1">
              <Text variant="caption" className="font-semibold uppercase tracking-wide text-link">
                {t('badges.newBadge')}
              </Text>
              <Text variant="title">{t(`badges.${code}.name`)}</Text>
              <Text variant="caption">{t(`badges.${code}.criterion`)}</Text>
            </View>
          </View>
        ))}
      </Pressable>
      <IconButton
        variant="plain"
        color="caption"
        icon="close"
        label={t('badges.dismiss')}
        onPress={dismissNewBadges}
      />
    </Card>
  );
}
