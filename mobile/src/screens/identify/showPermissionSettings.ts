import { openSettings } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '~/stores/toast';

export function showPermissionSettings(): void {
  openSettings().catch(() => showToast({ message: t('identify.browserSettingsHelp') }));
}
