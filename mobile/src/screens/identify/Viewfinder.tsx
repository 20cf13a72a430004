import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { CameraPermission } from '~/platform/camera';

import { CameraPreview } from './CameraPreview';
import { CaptureControls } from './CaptureControls';

interface ViewfinderProps {
  /** Undefined keeps the camera off and shows no message. */
  permission: CameraPermission | undefined;
  canAddPhoto: boolean;
  onRequestPermission: () => void;
  onCapture: (camera: CameraView) => void;
  onChoose: () => void;
}

export function Viewfinder({
  permission,
  canAddPhoto,
  onRequestPermission,
  onCapture,
  onChoose,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isLive = permission === 'granted' && !hasFailed;
  const isFirstUse = permission === 'undetermined';

  const capturePhoto = () => {
    if (cameraRef.current) {
      onCapture(cameraRef.current);
    }
  };
  const restartCamera = () => {
    setIsReady(false);
    setHasFailed(false);
  };

  return (
    <View className="min-h-60 grow justify-end overflow-hidden bg-gray-800">
      {isLive && (
        <CameraPreview
          cameraRef={cameraRef}
          onReady={() => setIsReady(true)}
          onError={() => setHasFailed(true)}
        />
      )}
      {!isLive && permission !== undefined && (
        <View className="grow items-center justify-center gap-1 p-3">
          <Icon name="paw-outline" size={32} />
          <Text variant="title" className="text-center text-white">
            {t(hasFailed ? 'identify.camera.unavailable' : 'identify.camera.introTitle')}
          </Text>
          <Text className="mb-2 text-center text-gray-300">
            {t(isFirstUse ? 'identify.camera.introHint' : 'identify.camera.libraryHint')}
          </Text>
          {permission !== 'granted' && (
            <Button
              icon="camera-outline"
              label={t('identify.camera.enable')}
              onPress={onRequestPermission}
            />
          )}
          {hasFailed && <Button label={t('common.actions.retry')} onPress={restartCamera} />}
        </View>
      )}
      <CaptureControls
        canCapture={canAddPhoto && isLive && isReady}
        canChoose={canAddPhoto}
        onCapture={capturePhoto}
        onChoose={onChoose}
      />
    </View>
  );
}
