import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { usePalette } from '~/components/ui/usePalette';
import { cancelTransfer, type TransferProgress } from '~/stores/transfer';

interface TransferProgressPanelProps {
  label: string;
  /** Undefined until the first item has been processed. */
  progress: TransferProgress | undefined;
}

export function TransferProgressPanel({ label, progress }: TransferProgressPanelProps) {
  const { t } = useTranslation();
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  return (
    <View className="gap-3 py-2">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={usePalette().accent} />
        <View className="flex-1">
          <Text variant="rowTitle">{label}</Text>
          {progress && (
            <Text variant="caption">{t(`privacy.progress.${progress.unit}`, { ...progress })}</Text>
          )}
        </View>
        <Button variant="secondary" label={t('common.actions.cancel')} onPress={cancelTransfer} />
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
