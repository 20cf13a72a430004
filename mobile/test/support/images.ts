import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import type { Sharp, SharpInput, SharpOptions } from 'sharp';

/** Loads sharp on first use, with Node's own loader: Jest cannot load a native addon twice. */
export function sharp(...parameters: [SharpInput | SharpOptions, SharpOptions?]): Sharp {
  const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
  return nodeRequire('sharp')(...parameters);
}

export function createImage(width = 320, height = 240, background = 'green'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } }).jpeg();
}

/** Writes a file to the cache directory, as the photo picker does. */
export async function createImageFile(content: Sharp | Buffer = createImage(), name = 'photo.jpg') {
  const file = new File(Paths.cache, `${randomUUID()}-${name}`);
  file.write(new Uint8Array(Buffer.isBuffer(content) ? content : await content.toBuffer()));
  return { uri: file.uri, name };
}

/** Returns a JPEG with the EXIF position `lat`, `lon`. */
export function createGeotaggedImage(lat: number, lon: number): Sharp {
  const toRationals = (degrees: number) => `${Math.round(Math.abs(degrees) * 1e4)}/10000 0/1 0/1`;
  return createImage().withExif({
    IFD3: {
      GPSLatitudeRef: lat < 0 ? 'S' : 'N',
      GPSLatitude: toRationals(lat),
      GPSLongitudeRef: lon < 0 ? 'W' : 'E',
      GPSLongitude: toRationals(lon),
    },
  });
}
