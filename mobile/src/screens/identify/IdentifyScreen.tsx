import { useIsFocused } from '@react-navigation/native';
import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import type { CameraView } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TabScreen } from '~/components/TabScreen';
import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useRootNavigation } from '~/navigation/routes';
import { capturePhoto } from '~/platform/camera';
import { chooseLibraryImages } from '~/platform/photoLibrary';
import { showErrorToast } from '~/stores/errorMessages';
import { describeRejections } from '~/stores/imageChecks';
import { subscribeToReconnectResult } from '~/stores/jobs';
import { useNetworkStore } from '~/stores/network';
import { showPermissionSettings } from '~/stores/permissionSettings';
import { showToast } from '~/stores/toast';
import {
  addCameraPhotoToTray,
  addFilesToTray,
  dismissRejections,
  loadTrayPhotos,
  submitTray,
  useTrayStore,
} from '~/stores/tray';

import { LocationPill } from './LocationPill';
import { ServiceBanner } from './ServiceBanner';
import { Tray } from './Tray';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function IdentifyScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const { isImporting, rejections } = useTrayStore();
  const photos = useAsyncData(loadTrayPhotos, ['tray']).data ?? [];
  const freeSlotCount = MAX_PHOTOS_PER_JOB - photos.length;

  const capture = useAsyncAction(async (camera: CameraView) => {
    const file = await capturePhoto(camera);
    // Not awaited, so that the shutter is free for the next photo.
    addCameraPhotoToTray(file).catch(showErrorToast);
  });
  const choice = useAsyncAction(async () =>
    addFilesToTray(await chooseLibraryImages(freeSlotCount)),
  );
  const submission = useAsyncAction(async () => {
    const jobId = await submitTray();
    if (jobId === undefined) {
      return;
    }
    if (useNetworkStore.getState().isOnline) {
      navigation.navigate('Result', { jobId });
    } else {
      showToast({ message: t('identify.savedOffline') });
    }
  });

  const isAddingPhotos = isImporting || capture.isRunning || choice.isRunning;
  const isIdle = isFocused && photos.length === 0 && !isAddingPhotos;
  useEffect(() => {
    const showResult = (jobId: string) => navigation.navigate('Result', { jobId });
    return isIdle ? subscribeToReconnectResult(showResult) : undefined;
  }, [isIdle, navigation]);

  return (
    <TabScreen title={t('common.screens.Identify')} actions={<LocationPill />}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        {rejections.length > 0 && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeRejections(rejections).join('\n')}
            action={{ label: t('identify.dismiss'), onPress: dismissRejections }}
          />
        )}
        <ServiceBanner />
        {permission === 'denied' && (
          <Banner
            tone="warning"
            icon="videocam-off-outline"
            message={t('identify.camera.denied')}
            action={{ label: t('identify.openSettings'), onPress: showPermissionSettings }}
          />
        )}
        {/* The camera runs only while the screen is focused, and starts afresh each time. */}
        <Viewfinder
          key={String(isFocused)}
          permission={isFocused ? permission : undefined}
          canAddPhoto={freeSlotCount > 0}
          onRequestPermission={requestPermission}
          onCapture={capture.run}
          onChoose={choice.run}
        />
        <Tray photos={photos} isImporting={isImporting} onChoose={choice.run} />
      </ScrollView>
      <View className="bg-surface px-4 py-3">
        <Button
          label={t('identify.submit')}
          icon="scan-outline"
          isDisabled={photos.length === 0 || capture.isRunning}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      </View>
    </TabScreen>
  );
}
