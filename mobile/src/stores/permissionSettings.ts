import { t } from 'i18next';

import { openSystemSettings } from '~/platform/systemSettings';

import { showErrorToast } from './errorMessages';
import { showToast } from './toast';

/** Opens system settings, or explains where a browser keeps its permissions. */
export function showPermissionSettings(): void {
  openSystemSettings().then((isOpened) => {
    if (!isOpened) {
      showToast({ message: t('identify.browserSettingsHelp') });
    }
  }, showErrorToast);
}
