import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { ScreenProps } from '~/navigation/routes';
import { restoreFromExport } from '~/stores/restore';
import { useTransferStore } from '~/stores/transfer';
import { clearWipeConfirmation, deleteEverything } from '~/stores/wipe';

import { DataPractices } from './DataPractices';
import { ExportCard } from './ExportCard';
import { WipeSheet } from './WipeSheet';
import { WipeStatus } from './WipeStatus';

export function PrivacyScreen({ navigation, route }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const [isWipeSheetOpen, setIsWipeSheetOpen] = useState(false);
  const [wipeCount, setWipeCount] = useState(0);
  const isTransferRunning = useTransferStore((state) => state.status === 'running');
  const restore = useAsyncAction(restoreFromExport);
  const wipe = useAsyncAction(async () => {
    // Only this route keeps its key, so every other screen is unmounted along with its state.
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'More' } },
        { name: route.name, key: route.key },
      ],
    });
    await deleteEverything().finally(() => setIsWipeSheetOpen(false));
    setWipeCount((count) => count + 1);
  });

  // The confirmation stops being true once the user restores, or leaves and makes new data.
  useEffect(() => clearWipeConfirmation, [isTransferRunning]);

  return (
    <>
      {/* A new key scrolls back to the status at the top. */}
      <ScrollScreen key={wipeCount}>
        <WipeStatus />
        <ExportCard />
        <MenuRow
          icon="folder-open-outline"
          label={t('privacy.restore.label')}
          caption={t('privacy.restore.caption')}
          onPress={restore.run}
        />
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={t('privacy.wipe.label')}
          caption={t('privacy.wipe.caption')}
          onPress={() => setIsWipeSheetOpen(true)}
        />
        <DataPractices />
      </ScrollScreen>
      {isWipeSheetOpen && (
        <WipeSheet
          isWiping={wipe.isRunning}
          onConfirm={wipe.run}
          onClose={() => setIsWipeSheetOpen(false)}
        />
      )}
    </>
  );
}
