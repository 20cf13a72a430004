import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { ImageFile, UploadPart } from '~/lib/photo';

export function getImageUri(file: ImageFile | UploadPart): string {
  if (!('uri' in file)) {
    throw new TypeError('file must have a uri on this platform');
  }
  return file.uri;
}

export async function openImageFile(file: ImageFile): Promise<Pick<Blob, 'size' | 'arrayBuffer'>> {
  return new File(getImageUri(file));
}

export function writeTemporaryFile(bytes: Uint8Array, extension: string): File {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(bytes);
  return file;
}

/** The caller must pass the part to `deleteTemporaryFile`. */
export function createUploadPart(jpeg: Uint8Array<ArrayBuffer>): UploadPart {
  return { uri: writeTemporaryFile(jpeg, 'jpg').uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/**
 * Deletes `file` if it is in the app's cache, where the camera and the picker leave copies that
 * can hold a precise position. Any other file belongs to the user or to another app.
 */
export function deleteTemporaryFile(file: ImageFile | UploadPart): void {
  const uri = getImageUri(file);
  if (uri.startsWith(Paths.cache.uri)) {
    const cachedFile = new File(uri);
    if (cachedFile.exists) {
      cachedFile.delete();
    }
  }
}
