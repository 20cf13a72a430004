import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageFile } from '~/lib/photo';

/** Opens the system picker, which needs no permission. Resolves to no files if it is cancelled. */
export async function chooseLibraryImages(maxCount: number): Promise<ImageFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
    // With these two options the picker copies the original file, including its EXIF data.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? undefined }));
}
