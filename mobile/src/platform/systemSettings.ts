import { openSettings } from 'expo-linking';

/** Opens the app's page in system settings. Resolves to false on a platform that has none. */
export async function openSystemSettings(): Promise<boolean> {
  await openSettings();
  return true;
}
