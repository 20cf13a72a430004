import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import type { OutputInfo, Sharp } from 'sharp';

import { sharp } from './images';

// The part of expo-image-manipulator that the app uses, implemented with sharp on the mock file
// system. Like Android's, its JPEG encoder turns transparent pixels black. Like that of iOS, it
// adds EXIF and ICC segments.

type Pixels = { data: Buffer; info: OutputInfo };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function openPixels({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

function renderPixels(pipeline: Sharp): Promise<Pixels> {
  return pipeline.raw().toBuffer({ resolveWithObject: true });
}

function createImageRef(pixels: Pixels) {
  return {
    pixels,
    width: pixels.info.width,
    height: pixels.info.height,
    release: () => undefined,
    saveAsync: async ({ format }: { format: string }) => {
      const pipeline =
        format === SaveFormat.PNG
          ? openPixels(pixels).png()
          : openPixels(pixels).flatten({ background: 'black' }).withMetadata().jpeg();
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      file.write(new Uint8Array(await pipeline.toBuffer()));
      return { uri: file.uri };
    },
  };
}

async function loadPixels(source: string | { pixels: Pixels }): Promise<Pixels> {
  return typeof source === 'string'
    ? renderPixels(sharp(Buffer.from(await new File(source).bytes())).autoOrient())
    : source.pixels;
}

function createContext(pixels: Promise<Pixels>) {
  const transformImage = (operation: (pipeline: Sharp) => Sharp) =>
    createContext(pixels.then(openPixels).then(operation).then(renderPixels));
  return {
    crop: ({ originX, originY, width, height }: Record<string, number>) =>
      transformImage((pipeline) =>
        pipeline.extract({ left: originX, top: originY, width, height }),
      ),
    resize: (size: { width: number; height: number }) =>
      transformImage((pipeline) => pipeline.resize({ ...size, fit: 'fill' })),
    renderAsync: async () => createImageRef(await pixels),
    release: () => undefined,
  };
}

export const ImageManipulator = {
  manipulate: (source: string | { pixels: Pixels }) => createContext(loadPixels(source)),
};
