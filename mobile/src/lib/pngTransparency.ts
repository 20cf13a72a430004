import { decode, encode, toRGBA8 } from 'upng-js';

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_VALUE = 255;

function decodePng(png: Uint8Array) {
  const image = decode(png.slice().buffer);
  const [firstFrame = new ArrayBuffer(0)] = toRGBA8(image);
  return { width: image.width, height: image.height, rgba: new Uint8ClampedArray(firstFrame) };
}

export function hasTransparentPixel(png: Uint8Array): boolean {
  return decodePng(png).rgba.some(
    (value, index) => index % CHANNEL_COUNT === ALPHA_OFFSET && value < MAX_VALUE,
  );
}

/** Returns an opaque PNG of `png` drawn over white. */
export function flattenOntoWhite(png: Uint8Array): Uint8Array {
  const { width, height, rgba } = decodePng(png);
  for (let offset = 0; offset < rgba.length; offset += CHANNEL_COUNT) {
    const opacity = (rgba[offset + ALPHA_OFFSET] ?? 0) / MAX_VALUE;
    for (let index = offset; index < offset + ALPHA_OFFSET; index++) {
      rgba[index] = (rgba[index] ?? 0) * opacity + MAX_VALUE * (1 - opacity);
    }
    rgba[offset + ALPHA_OFFSET] = MAX_VALUE;
  }
  // A color count of 0 selects lossless encoding.
  return new Uint8Array(encode([rgba.buffer], width, height, 0));
}
