import { array, assert, double, integer, property, record } from 'fast-check';

import { getLargestCrop, moveCrop, roundCrop, zoomCrop } from '~/lib/crop';
import type { Region, Size } from '~/lib/photo';
import { getUploadEncoding, getVariantEncoding } from '~/lib/photoEncoding';

const side = integer({ min: 224, max: 20_000 });
const imageSize = record({ width: side, height: side });

function expectWholePixelsInside({ x, y, width, height }: Region, image: Size): void {
  expect([x, y, width, height].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
  expect(x + width).toBeLessThanOrEqual(image.width);
  expect(y + height).toBeLessThanOrEqual(image.height);
}

it('gives every accepted image, including a panorama, an upload of 224 to 1024 px a side', () => {
  assert(
    property(imageSize, (original) => {
      const storedSize = getVariantEncoding(original, 'full').size;
      const { region, size } = getUploadEncoding(storedSize, null);
      expectWholePixelsInside(region, storedSize);
      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(224);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(1024);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('stores a 12-megapixel photo at its full size', () => {
  const size = { width: 4032, height: 3024 };
  expect(getVariantEncoding(size, 'full').size).toEqual(size);
});

it('keeps a crop inside the image and at least 224 px after any gestures', () => {
  const delta = double({ min: -5000, max: 5000, noNaN: true });
  const gesture = record({
    factor: double({ min: 0.1, max: 10, noNaN: true }),
    x: delta,
    y: delta,
  });
  assert(
    property(imageSize, array(gesture), (image, gestures) => {
      const movedCrop = gestures.reduce(
        (crop, { factor, x, y }) => moveCrop(zoomCrop(crop, image, factor), image, x, y),
        getLargestCrop(image),
      );
      const crop = roundCrop(movedCrop, image);
      expectWholePixelsInside(crop, image);
      expect(crop.width).toBeGreaterThanOrEqual(224);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('zooms around the focus of a pinch', () => {
  const image = { width: 1000, height: 1000 };
  expect(zoomCrop(getLargestCrop(image), image, 2, 1, 0)).toEqual({
    x: 500,
    y: 0,
    width: 500,
    height: 500,
  });
});
