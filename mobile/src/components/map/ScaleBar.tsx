import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Camera, getMetresPerPixel } from '~/lib/map/camera';
import { roundDownToScaleStep } from '~/lib/map/scale';
import { formatDistance } from '~/lib/quantities';

import { Text } from '../ui/Text';

const MAX_BAR_WIDTH_PIXELS = 96;

/** Shows the scale at the centre of the map. */
export function ScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const metresPerPixel = getMetresPerPixel(camera.centre.lat, camera.zoom);
  const metres = roundDownToScaleStep(MAX_BAR_WIDTH_PIXELS * metresPerPixel);
  const distance = formatDistance(metres);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      pointerEvents="none"
      className="absolute bottom-2 left-2 rounded-md bg-surface px-1.5 pb-1.5 pt-0.5"
    >
      <Text variant="caption" className="text-secondary">
        {distance}
      </Text>
      <View
        className="h-1.5 border-x border-b border-secondary"
        style={{ width: metres / metresPerPixel }}
      />
    </View>
  );
}
