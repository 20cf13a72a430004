import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { getLargestCrop, moveCrop, roundCrop, zoomCrop } from '~/lib/crop';
import type { CroppedPhoto, Size } from '~/lib/photo';
import { useRootNavigation } from '~/navigation/routes';
import { setTrayCrop } from '~/stores/tray';

import { CropCanvas } from './CropCanvas';

const ZOOM_STEP = 1.5;
/** As a fraction of the crop's side. */
const MOVE_STEP = 0.25;

/** The equivalents of the gestures, for screen readers, keyboards and mice. */
const STEP_BUTTONS = [
  { name: 'zoomOut', icon: 'remove', factor: 1 / ZOOM_STEP, x: 0, y: 0 },
  { name: 'zoomIn', icon: 'add', factor: ZOOM_STEP, x: 0, y: 0 },
  { name: 'left', icon: 'arrow-back', factor: 1, x: -MOVE_STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', factor: 1, x: 0, y: -MOVE_STEP },
  { name: 'down', icon: 'arrow-down', factor: 1, x: 0, y: MOVE_STEP },
  { name: 'right', icon: 'arrow-forward', factor: 1, x: MOVE_STEP, y: 0 },
] as const;

export function CropEditor({ photo }: { photo: CroppedPhoto }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [canvasSize, setCanvasSize] = useState<Size>();
  const crop = useSharedValue(photo.crop ?? getLargestCrop(photo));

  const applyStep = ({ factor, x, y }: (typeof STEP_BUTTONS)[number]) => {
    const zoomed = zoomCrop(crop.get(), photo, factor);
    crop.set(moveCrop(zoomed, photo, x * zoomed.width, y * zoomed.height));
  };
  const save = useAsyncAction(async (savedCrop: CroppedPhoto['crop']) => {
    await setTrayCrop(photo.id, savedCrop);
    navigation.goBack();
  });

  return (
    <View className="flex-1">
      <View
        className="flex-1 overflow-hidden bg-black"
        onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}
      >
        {canvasSize && <CropCanvas photo={photo} crop={crop} canvasSize={canvasSize} />}
      </View>
      <BottomBar>
        <Text variant="caption" className="text-center">
          {t('identify.crop.hint')}
        </Text>
        <View className="flex-row flex-wrap justify-around">
          {STEP_BUTTONS.map((step) => (
            <IconButton
              key={step.name}
              icon={step.icon}
              label={t(`identify.crop.${step.name}`)}
              onPress={() => applyStep(step)}
            />
          ))}
        </View>
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            className="flex-1"
            label={t('identify.crop.clear')}
            onPress={() => save.run(null)}
          />
          <Button
            className="flex-1"
            label={t('identify.crop.apply')}
            onPress={() => save.run(roundCrop(crop.get(), photo))}
          />
        </View>
      </BottomBar>
    </View>
  );
}
