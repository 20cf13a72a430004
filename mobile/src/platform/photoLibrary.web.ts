import type { ImageFile } from '~/lib/photo';

/**
 * The browser build of expo-image-picker rejects the whole selection if one file's name is not an
 * image's, so this uses a file input. A browser cannot limit the number of selected files.
 */
export function chooseLibraryImages(_maxCount: number): Promise<ImageFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = true;
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    const finishSelection = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    input.click();
  });
}
