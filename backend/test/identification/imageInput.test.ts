import { expect, it } from 'vitest';

import { createImage } from './support/photos';
import {
  decodePhoto,
  imageInputSchema,
} from '../../src/services/identification/inference/imageInput';

const SIZE = 16;
const CORNER_PIXELS = {
  'top left': 0,
  'top right': SIZE - 1,
  'bottom left': SIZE * (SIZE - 1),
  'bottom right': SIZE * SIZE - 1,
};

it.each([
  [1, 'top left'],
  [2, 'top right'],
  [3, 'bottom right'],
  [4, 'bottom left'],
  [5, 'top left'],
  [6, 'top right'],
  [7, 'bottom right'],
  [8, 'bottom left'],
] as const)(
  'decodePhoto with EXIF orientation %i puts the first stored pixel at the %s',
  async (orientation, corner) => {
    const jpeg = await createImage('white', 32, 32)
      .extend({ right: 32, bottom: 32, background: 'black' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const pixels = await decodePhoto(
      jpeg,
      imageInputSchema.parse({ size: SIZE, resize: 'crop', mean: [0, 0, 0], std: [1, 1, 1] }),
    );
    expect(pixels[3 * CORNER_PIXELS[corner]]).toBeGreaterThan(240);
  },
);
