import { useTranslation } from 'react-i18next';

import { Pill } from '~/components/ui/Pill';
import { useLocationToggle } from '~/hooks/useLocationToggle';

export function LocationPill() {
  const { t } = useTranslation();
  const { isEnabled, toggle } = useLocationToggle();
  return (
    <Pill
      role="checkbox"
      icon={isEnabled ? 'location' : 'location-outline'}
      label={t(isEnabled ? 'identify.location.on' : 'identify.location.off')}
      accessibilityLabel={t('identify.location.label')}
      isSelected={isEnabled}
      onPress={toggle}
    />
  );
}
