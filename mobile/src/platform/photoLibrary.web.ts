import type { ImageFile } from '~/lib/photo';

import { chooseFiles } from './fileInput';

/**
 * The browser build of expo-image-picker rejects the whole selection if one file's name is not an
 * image's, so this uses a file input. A browser cannot limit the number of selected files.
 */
export function chooseLibraryImages(_maxCount: number): Promise<ImageFile[]> {
  return chooseFiles({ accept: 'image/*', multiple: true });
}
