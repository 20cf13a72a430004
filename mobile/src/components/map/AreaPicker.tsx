import { MAX_RADIUS_KM, MIN_RADIUS_KM, type Position, roundToGrid } from '@spoorbook/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { type Area, DEFAULT_RADIUS_KM } from '~/lib/area';
import { MAX_MAP_LATITUDE } from '~/lib/map/camera';
import { type NumberRange, parseNumberInRange } from '~/lib/numberInput';
import { readDevicePosition } from '~/stores/location';
import { usePreferenceStore } from '~/stores/preferences';

import { CoordinateField } from './CoordinateField';
import { GeoMap, type GeoMapHandle } from './GeoMap';
import { SliderField } from '../SliderField';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const LATITUDE_RANGE: NumberRange = { min: -MAX_MAP_LATITUDE, max: MAX_MAP_LATITUDE };
const LONGITUDE_RANGE: NumberRange = { min: -180, max: 180 };
const RADIUS_RANGE: NumberRange = { min: MIN_RADIUS_KM, max: MAX_RADIUS_KM, isInteger: true };
const ZOOM_LEVELS_PER_TAP = 2;

type AreaInputs = Record<'lat' | 'lon' | 'radiusKm', string>;

function parseArea(inputs: AreaInputs): Area | undefined {
  const lat = parseNumberInRange(inputs.lat, LATITUDE_RANGE);
  const lon = parseNumberInRange(inputs.lon, LONGITUDE_RANGE);
  const radiusKm = parseNumberInRange(inputs.radiusKm, RADIUS_RANGE);
  if (lat === undefined || lon === undefined || radiusKm === undefined) {
    return undefined;
  }
  return { centre: roundToGrid({ lat, lon }), radiusKm };
}

function toCentreInputs(position: Position): Omit<AreaInputs, 'radiusKm'> {
  const { lat, lon } = roundToGrid(position);
  return { lat: String(lat), lon: String(lon) };
}

interface AreaPickerProps {
  initialArea: Area | undefined;
  /** Receives undefined while a field is empty or invalid. */
  onChange: (area: Area | undefined) => void;
}

/** Picks a centre on the 0.1° grid and a radius. It needs a scrolling parent. */
export function AreaPicker({ initialArea, onChange }: AreaPickerProps) {
  const { t } = useTranslation();
  const mapRef = useRef<GeoMapHandle>(null);
  const isLocationEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  const [hasLocationFailed, setHasLocationFailed] = useState(false);
  const [inputs, setInputs] = useState<AreaInputs>({
    ...(initialArea ? toCentreInputs(initialArea.centre) : { lat: '', lon: '' }),
    radiusKm: String(initialArea?.radiusKm ?? DEFAULT_RADIUS_KM),
  });

  const updateInputs = (changes: Partial<AreaInputs>): Area | undefined => {
    const newInputs = { ...inputs, ...changes };
    const area = parseArea(newInputs);
    setInputs(newInputs);
    onChange(area);
    return area;
  };
  const showArea = (area: Area | undefined, maxZoomIncrease = Infinity) => {
    const map = mapRef.current;
    if (map && area) {
      const fittingZoom = map.getFittingCamera({ circle: area }).zoom;
      map.setCamera({
        centre: area.centre,
        zoom: Math.min(fittingZoom, map.getCamera().zoom + maxZoomIncrease),
      });
    }
  };

  const locating = useAsyncAction(async () => {
    const position = await readDevicePosition();
    setHasLocationFailed(position === null);
    if (position) {
      showArea(updateInputs(toCentreInputs(position)));
    }
  });

  return (
    <View className="bg-surface">
      <GeoMap
        ref={mapRef}
        label={t('map.area.mapLabel')}
        circle={parseArea(inputs)}
        onCentreChange={(centre) => updateInputs(toCentreInputs(centre))}
        onPress={(position) =>
          showArea(updateInputs(toCentreInputs(position)), ZOOM_LEVELS_PER_TAP)
        }
        className="h-[42vh]"
      >
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <Icon name="add-outline" size={28} color="main" />
        </View>
        {isLocationEnabled && (
          <View className="absolute bottom-5 right-2">
            <IconButton
              variant="floating"
              icon="locate-outline"
              label={t('map.area.useLocation')}
              isDisabled={locating.isRunning}
              onPress={locating.run}
            />
          </View>
        )}
      </GeoMap>
      {hasLocationFailed && (
        <Banner tone="warning" icon="location-outline" message={t('map.area.noLocation')} />
      )}
      <View className="gap-2 px-4 py-3">
        <Text variant="caption">{t('map.area.hint')}</Text>
        <SliderField
          label={t('map.area.radius')}

          range={RADIUS_RANGE}
          step={5}
          text={inputs.radiusKm}
          onChangeText={(radiusKm) => showArea(updateInputs({ radiusKm }), 0)}
        />
        <View className="flex-row gap-3">
          <CoordinateField
            label={t('map.area.latitude')}
            range={LATITUDE_RANGE}
            text={inputs.lat}
            onChangeText={(lat) => showArea(updateInputs({ lat }))}
          />
          <CoordinateField
            label={t('map.area.longitude')}
            range={LONGITUDE_RANGE}
            text={inputs.lon}
            onChangeText={(lon) => showArea(updateInputs({ lon }))}
          />
        </View>
      </View>
    </View>
  );
}
