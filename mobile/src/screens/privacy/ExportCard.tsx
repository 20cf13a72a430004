import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { exportAll } from '~/stores/exportAll';
import { clearTransferOutcome, type TransferOutcome, useTransferStore } from '~/stores/transfer';

import { TransferProgressPanel } from './TransferProgressPanel';

function OutcomeBanners({ message, warnings = [], isFailure = false }: TransferOutcome) {
  return (
    <>
      <Banner
        tone={isFailure ? 'error' : 'success'}
        icon={isFailure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        message={message}
      />
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" icon="warning-outline" message={warning} />
      ))}
    </>
  );
}

/** Holds the Export button, and the progress and outcome of an export or a restore. */
export function ExportCard() {
  const { t } = useTranslation();
  const transfer = useTransferStore();
  const exportAction = useAsyncAction(exportAll);
  useEffect(() => clearTransferOutcome, []);
  return (
    <Card className="m-4">
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-2">
          <Icon name="shield-checkmark-outline" size={24} />
          <Text role="heading" variant="title" className="flex-1">
            {t('privacy.title')}
          </Text>
        </View>
        <Text>{t('privacy.intro')}</Text>
        {transfer.status === 'running' ? (
          <TransferProgressPanel
            label={t(`privacy.${transfer.kind}.running`)}
            progress={transfer.progress}
          />
        ) : (
          <View className="gap-2">
            <Button
              icon="share-outline"
              label={t('privacy.export.label')}
              onPress={exportAction.run}
            />
            <Text variant="caption">{t('privacy.export.caption')}</Text>
          </View>
        )}
      </View>
      {transfer.status === 'finished' && <OutcomeBanners {...transfer.outcome} />}
    </Card>
  );
}
