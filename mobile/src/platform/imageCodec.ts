import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { DecodedImage, ImageFile, JpegOptions } from '~/lib/photo';
import { limitPixelCount } from '~/lib/photoEncoding';
import { flattenOntoWhite, hasTransparentPixel } from '~/lib/pngTransparency';

import { deleteTemporaryFile, getImageUri, writeTemporaryFile } from './imageFiles';

// Transparency is handled in JavaScript, so these limits bound the time that it takes.
const TRANSPARENCY_PROBE_PIXEL_COUNT = 256 * 256;
const MAX_FLATTENED_PIXEL_COUNT = 1024 * 1024;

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

function encodePng(image: ImageRef, maxPixelCount: number) {
  const context = ImageManipulator.manipulate(image).resize(limitPixelCount(image, maxPixelCount));
  return encodeImage(context, { format: SaveFormat.PNG });
}

/**
 * Returns `image`, or replaces it with a copy on white if it has transparent pixels. Android's JPEG
 * encoder turns them black, and the manipulator cannot draw a background.
 */
async function removeTransparency(image: ImageRef): Promise<ImageRef> {
  if (!hasTransparentPixel(await encodePng(image, TRANSPARENCY_PROBE_PIXEL_COUNT))) {
    return image;
  }
  const png = await encodePng(image, MAX_FLATTENED_PIXEL_COUNT).finally(() => image.release());
  const file = writeTemporaryFile(flattenOntoWhite(png), 'png');
  return renderImage(ImageManipulator.manipulate(file.uri)).finally(() => file.delete());
}

/** The manipulator applies the EXIF orientation when it loads a file. */
export async function decodeImage(file: ImageFile, format = 'JPEG'): Promise<DecodedImage> {
  const loadedImage = await renderImage(ImageManipulator.manipulate(getImageUri(file)));
  const image = format === 'JPEG' ? loadedImage : await removeTransparency(loadedImage);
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
