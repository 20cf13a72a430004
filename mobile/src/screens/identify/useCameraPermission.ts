import { useEffect, useState } from 'react';

import { subscribeToForeground } from '~/platform/appState';
import {
  type CameraPermission,
  getCameraPermission,
  requestCameraPermission,
} from '~/platform/camera';
import { showErrorToast } from '~/stores/errorMessages';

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

  const requestPermission = () => {
    requestCameraPermission().then(setPermission, showErrorToast);
  };
  return { permission, requestPermission };
}
