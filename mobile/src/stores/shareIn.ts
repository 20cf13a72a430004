import { t } from 'i18next';

import { subscribeToSharedFiles } from '~/platform/sharedFiles';

import { showErrorToast } from './errorMessages';
import { showToast } from './toast';
import { addFilesToTray } from './tray';

/** Adds shared files to the tray until stopped. `openIdentify` shows the tray and any rejections. */
export function startShareIn(openIdentify: () => void): () => void {
  return subscribeToSharedFiles({
    onShare: async (files) => {
      if (files.length === 0) {
        showToast({ tone: 'error', message: t('system.noSharedPhoto') });
        return;
      }
      openIdentify();
      await addFilesToTray(files);
    },
    onError: showErrorToast,
  });
}
