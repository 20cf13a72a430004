import { useEffect, useState } from 'react';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { subscribeToForeground } from '~/platform/appState';
import {
  type CameraPermission,
  getCameraPermission,
  requestCameraPermission,
} from '~/platform/camera';
import { showPermissionSettings } from '~/stores/permissionSettings';

/** Reads the permission without prompting, and again when the user returns from system settings. */
export function useCameraPermission() {
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    const refreshPermission = () => {
      getCameraPermission().then(setPermission, () => setPermission('undetermined'));
    };
    refreshPermission();
    return subscribeToForeground(refreshPermission);
  }, []);

  // Android reports an expired one-time grant as denied, although it would prompt again.
  const { run: requestPermission } = useAsyncAction(async () => {
    const newPermission = await requestCameraPermission();
    setPermission(newPermission);
    if (permission === 'denied' && newPermission === 'denied') {
      showPermissionSettings();
    }
  });
  return { permission, requestPermission };
}
