import { MAX_UPLOAD_LONG_SIDE_PX, MIN_PHOTO_SHORT_SIDE_PX } from '@spoorbook/contract';

import type { CroppedPhoto, JpegOptions, PhotoVariant, Region, Size } from './photo';

/** A 12-megapixel photo keeps every pixel, so that a distant animal can still be cropped. */
const MAX_STORED_PIXEL_COUNT = 4096 * 3072;
const THUMBNAIL_SHORT_SIDE_PX = 480;
const MAX_UPLOAD_ASPECT_RATIO = MAX_UPLOAD_LONG_SIDE_PX / MIN_PHOTO_SHORT_SIDE_PX;

const JPEG_QUALITIES = { full: 0.9, thumbnail: 0.75, upload: 0.88 };

function getWholeRegion({ width, height }: Size): Region {
  return { x: 0, y: 0, width, height };
}

function downscaleSize({ width, height }: Size, scale: number): Size {
  const limitedScale = Math.min(scale, 1);
  return { width: Math.round(width * limitedScale), height: Math.round(height * limitedScale) };
}

export function getShortSide({ width, height }: Size): number {
  'worklet';
  return Math.min(width, height);
}

/** Scales `size` down to about `maxPixelCount`, but not below the minimum size of a photo. */
export function limitPixelCount(size: Size, maxPixelCount: number): Size {
  const scale = Math.sqrt(maxPixelCount / (size.width * size.height));
  return downscaleSize(size, Math.max(scale, MIN_PHOTO_SHORT_SIDE_PX / getShortSide(size)));
}

export function getVariantEncoding(imageSize: Size, variant: PhotoVariant): JpegOptions {
  return {
    region: getWholeRegion(imageSize),
    size:
      variant === 'full'
        ? limitPixelCount(imageSize, MAX_STORED_PIXEL_COUNT)
        : downscaleSize(imageSize, THUMBNAIL_SHORT_SIDE_PX / getShortSide(imageSize)),
    quality: JPEG_QUALITIES[variant],
  };
}

/** Trims both ends of a panorama whose short side would otherwise scale to less than the minimum. */
function limitAspectRatio(region: Region): Region {
  const width = Math.min(region.width, Math.floor(region.height * MAX_UPLOAD_ASPECT_RATIO));
  const height = Math.min(region.height, Math.floor(region.width * MAX_UPLOAD_ASPECT_RATIO));
  return {
    x: region.x + Math.floor((region.width - width) / 2),
    y: region.y + Math.floor((region.height - height) / 2),
    width,
    height,
  };
}

export function getUploadEncoding(imageSize: Size, crop: CroppedPhoto['crop']): JpegOptions {
  const region = limitAspectRatio(crop ?? getWholeRegion(imageSize));
  return {
    region,
    size: downscaleSize(region, MAX_UPLOAD_LONG_SIDE_PX / Math.max(region.width, region.height)),
    quality: JPEG_QUALITIES.upload,
  };
}
