import { MAX_UPLOAD_LONG_SIDE_PX, MIN_PHOTO_SHORT_SIDE_PX } from '@spoorbook/contract';
import sharp from 'sharp';

import { HttpError } from '../../httpError';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

export function createDamagedPhotoError(photoIndex: number): HttpError {
  return new HttpError(
    422,
    'photo_damaged',
    `Photo ${photoIndex + 1} is a damaged or incomplete JPEG`,
  );
}

/** Checks the signature and the header of `jpeg`, without decoding its pixels. */
export async function validatePhoto(jpeg: Buffer, photoIndex: number): Promise<void> {
  // The signature check keeps uploads away from sharp's decoders for other formats.
  if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) {
    throw new HttpError(415, 'photo_not_jpeg', `Photo ${photoIndex + 1} is not a JPEG`);
  }
  const { width, height } = await sharp(jpeg, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw createDamagedPhotoError(photoIndex);
    });
  const description = `Photo ${photoIndex + 1} is ${width} × ${height} px`;
  if (Math.max(width, height) > MAX_UPLOAD_LONG_SIDE_PX) {
    throw new HttpError(
      422,
      'photo_too_large',
      `${description}; the long side must be at most ${MAX_UPLOAD_LONG_SIDE_PX} px`,
    );
  }
  if (Math.min(width, height) < MIN_PHOTO_SHORT_SIDE_PX) {
    throw new HttpError(
      422,
      'photo_too_small',
      `${description}; the short side must be at least ${MIN_PHOTO_SHORT_SIDE_PX} px`,
    );
  }
}
