import type { DecodedImage, ImageFile, JpegOptions } from '~/lib/photo';

import { openImageFile } from './imageFiles.web';

// The browser build of expo-image-manipulator resamples in JavaScript on the main thread, and
// encodes a PNG of every intermediate image, so this module uses the canvas directly.

async function encodeJpeg(bitmap: ImageBitmap, { region, size, quality }: JpegOptions) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`Cannot create a canvas of ${size.width} × ${size.height} px`);
  }
  const { x, y, width, height } = region;
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, x, y, width, height, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** `createImageBitmap` applies the EXIF orientation. */
export async function decodeImage(file: ImageFile): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(await openImageFile(file));
  return {
    width: bitmap.width,
    height: bitmap.height,
    encodeJpeg: (options) => encodeJpeg(bitmap, options),
    release: () => bitmap.close(),
  };
}
