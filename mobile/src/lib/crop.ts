import { MIN_PHOTO_SHORT_SIDE_PX } from '@spoorbook/contract';

import type { Region, Size } from './photo';
import { getShortSide } from './photoEncoding';

// A crop is a square, like the model's input. Gesture handlers call these on the UI thread.

/** Moves `crop` by a distance in image pixels, as far as the edges of the image allow. */
export function moveCrop(crop: Region, image: Size, deltaX: number, deltaY: number): Region {
  'worklet';
  return {
    ...crop,
    x: Math.max(0, Math.min(crop.x + deltaX, image.width - crop.width)),
    y: Math.max(0, Math.min(crop.y + deltaY, image.height - crop.height)),
  };
}

/** Magnifies by `factor` around a point, whose coordinates are fractions of the crop's side. */
export function zoomCrop(
  crop: Region,
  image: Size,
  factor: number,
  focusX = 0.5,
  focusY = 0.5,
): Region {
  'worklet';
  const side = Math.min(
    Math.max(crop.width / factor, MIN_PHOTO_SHORT_SIDE_PX),
    getShortSide(image),
  );
  const reduction = crop.width - side;
  return moveCrop(
    { ...crop, width: side, height: side },
    image,
    reduction * focusX,
    reduction * focusY,
  );
}

export function getLargestCrop(image: Size): Region {
  const side = getShortSide(image);
  return { x: (image.width - side) / 2, y: (image.height - side) / 2, width: side, height: side };
}

export function roundCrop(crop: Region, image: Size): Region {
  const side = Math.round(crop.width);
  const rounded = { x: Math.round(crop.x), y: Math.round(crop.y), width: side, height: side };
  return moveCrop(rounded, image, 0, 0);
}
