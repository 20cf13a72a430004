import { Camera, type CameraView } from 'expo-camera';

import type { ImageFile } from '~/lib/photo';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

const NOT_READY_RETRY_DELAY_MS = 100;
const NOT_READY_RETRY_COUNT = 50;

export async function getCameraPermission(): Promise<CameraPermission> {
  return (await Camera.getCameraPermissionsAsync()).status;
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  return (await Camera.requestCameraPermissionsAsync()).status;
}

function isNotReadyError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
}

/** Retries for a few seconds, because a camera reports that it is ready before its first frame. */
export async function capturePhoto(
  camera: CameraView,
  retryCount = NOT_READY_RETRY_COUNT,
): Promise<ImageFile> {
  try {
    // The shutter sound would startle the animal.
    const options = { imageType: 'jpg', quality: 0.95, shutterSound: false } as const;
    const { uri } = await camera.takePictureAsync(options);
    return { uri };
  } catch (error) {
    if (!isNotReadyError(error) || retryCount === 0) {
      throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, NOT_READY_RETRY_DELAY_MS));
    return capturePhoto(camera, retryCount - 1);
  }
}
