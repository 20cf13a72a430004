import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { DecodedImage, ImageFile, JpegOptions } from '~/lib/photo';

import { deleteTemporaryFile, getImageUri } from './imageFiles';

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function encodeImage(context: ImageManipulatorContext, options: SaveOptions) {
  const image = await renderImage(context);
  const result = await image.saveAsync(options).finally(() => image.release());
  return new File(result.uri).bytes().finally(() => deleteTemporaryFile(result));
}

function transformImage(image: ImageRef, { region, size }: JpegOptions): ImageManipulatorContext {
  return ImageManipulator.manipulate(image)
    .crop({ originX: region.x, originY: region.y, width: region.width, height: region.height })
    .resize(size);
}

/** The manipulator applies the EXIF orientation when it loads a file. */
export async function decodeImage(file: ImageFile): Promise<DecodedImage> {
  const image = await renderImage(ImageManipulator.manipulate(getImageUri(file)));
  return {
    width: image.width,
    height: image.height,
    encodeJpeg: (options) =>
      encodeImage(transformImage(image, options), {
        format: SaveFormat.JPEG,
        compress: options.quality,
      }),
    release: () => image.release(),
  };
}
