import { useTranslation } from 'react-i18next';

import { Pill } from '~/components/ui/Pill';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { setLocationEnabled } from '~/stores/location';
import { showPermissionSettings } from '~/stores/permissionSettings';
import { usePreferenceStore } from '~/stores/preferences';
import { showToast } from '~/stores/toast';

export function LocationPill() {
  const { t } = useTranslation();
  const isEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  const toggle = useAsyncAction(async () => {
    const isUnchanged = (await setLocationEnabled(!isEnabled)) === isEnabled;
    if (isUnchanged) {
      showToast({
        message: t('identify.location.denied'),
        action: { label: t('identify.openSettings'), onPress: showPermissionSettings },
      });
    }
  });
  return (
    <Pill
      role="checkbox"
      icon={isEnabled ? 'location' : 'location-outline'}
      label={t(isEnabled ? 'identify.location.on' : 'identify.location.off')}
      accessibilityLabel={t('identify.location.label')}
      isSelected={isEnabled}
      onPress={toggle.run}
    />
  );
}
