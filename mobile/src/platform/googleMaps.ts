import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraConfigSchema = z.object({ hasGoogleMapsKey: z.record(z.string(), z.boolean()) });

/** Returns whether this build has a key. Google's SDK ends the app if a map mounts without one. */
export function hasGoogleMapsKey(): boolean {
  const extraConfig = extraConfigSchema.safeParse(Constants.expoConfig?.extra).data;
  return extraConfig?.hasGoogleMapsKey[Platform.OS] ?? false;
}
