import { type Position, roundToGrid } from '@spoorbook/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationOptions,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
const POSITION_TIMEOUT_MS = 5000;

export async function hasLocationPermission(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

export async function requestLocationPermission(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}

async function requestCoarsePosition(): Promise<Position> {
  const options: LocationOptions & PositionOptions = {
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    // The browser build otherwise accepts a cached position of any age.
    maximumAge: MAX_POSITION_AGE_MS,
  };
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync(options));
  return roundToGrid({ lat: coords.latitude, lon: coords.longitude });
}

/** Returns the device's position on the 0.1° grid, or null if it has no fix within the timeout. */
export function readCoarsePosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void requestCoarsePosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}
