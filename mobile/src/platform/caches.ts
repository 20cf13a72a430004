import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Deletes cached images and responses, and the temporary files of the camera and the pickers. */
export async function clearCaches(): Promise<void> {
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  for (const item of Paths.cache.list()) {
    try {
      item.delete();
    } catch {
      // iOS keeps system-owned items in this directory, which the app may not delete.
    }
  }
}
