import { MAX_FOLLOWS_PER_INSTALL, type Taxon } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaPicker } from '~/components/map/AreaPicker';
import { TaxonRow } from '~/components/TaxonRow';
import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { Text } from '~/components/ui/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { Area } from '~/lib/area';
import { getDisplayName } from '~/lib/taxon';
import { useRootNavigation } from '~/navigation/routes';
import { createFollow, loadFollows } from '~/stores/follows';
import { saveLastArea } from '~/stores/lastArea';
import { useNetworkStore } from '~/stores/network';
import { offerNotifications } from '~/stores/notifications';
import { showToast } from '~/stores/toast';

interface FollowFormProps {
  taxon: Taxon;
  initialArea: Area | undefined;
}

export function FollowForm({ taxon, initialArea }: FollowFormProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [area, setArea] = useState(initialArea);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const followCount = useAsyncData(loadFollows, ['follows']).data?.length ?? 0;
  const limitMessage = t('follows.limit', { limit: MAX_FOLLOWS_PER_INSTALL });
  const name = getDisplayName(taxon);

  const submit = useAsyncAction(async (chosenArea: Area) => {
    const result = await createFollow(taxon, chosenArea);
    if (result !== 'inserted') {
      const message =
        result === 'duplicate' ? t('follows.create.duplicate', { name }) : limitMessage;
      showToast({ message });
      return;
    }
    await saveLastArea(chosenArea);
    navigation.goBack();
    showToast({
      message: t(isOnline ? 'follows.create.created' : 'follows.create.createdOffline', { name }),
    });
    if (followCount === 0) {
      await offerNotifications();
    }
  });
  const isAtLimit = followCount >= MAX_FOLLOWS_PER_INSTALL && !submit.isRunning;

  return (
    <ScrollScreen
      footer={
        <Button
          icon="notifications-outline"
          label={t('follows.create.submit')}
          isDisabled={area === undefined || isAtLimit}
          isBusy={submit.isRunning}
          onPress={() => area && submit.run(area)}
        />
      }
    >
      {isAtLimit && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={limitMessage}
          action={{
            label: t('follows.create.manage'),
            onPress: () => navigation.navigate('Follows'),
          }}
        />
      )}
      <View className="bg-surface">
        <TaxonRow taxon={taxon} />
      </View>
      <AreaPicker initialArea={initialArea} onChange={setArea} />
      <Text variant="caption" className="px-4 pt-3">
        {t('follows.create.privacyNote')}
      </Text>
    </ScrollScreen>
  );
}
