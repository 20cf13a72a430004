import { useTranslation } from 'react-i18next';

import { setLocationEnabled } from '~/stores/location';
import { showPermissionSettings } from '~/stores/permissionSettings';
import { usePreferenceStore } from '~/stores/preferences';
import { showToast } from '~/stores/toast';

import { useAsyncAction } from './useAsyncAction';

/** `toggle` explains a denied permission. */
export function useLocationToggle(): { isEnabled: boolean; toggle: () => void } {
  const { t } = useTranslation();
  const isEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  const { run: toggle } = useAsyncAction(async () => {
    const isUnchanged = (await setLocationEnabled(!isEnabled)) === isEnabled;
    if (isUnchanged) {
      showToast({
        message: t('identify.location.denied'),
        action: { label: t('identify.openSettings'), onPress: showPermissionSettings },
      });
    }
  });
  return { isEnabled, toggle };
}
