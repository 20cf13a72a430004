import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '../src/components/ui/palette';

// Usage: npm run build:icons --workspace mobile

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const BACKGROUND_SHAPES = {
  none: '',
  square: '<rect width="100%" height="100%" />',
  roundedSquare: '<rect width="100%" height="100%" rx="22%" />',
  circle: '<circle cx="50%" cy="50%" r="50%" />',
};

interface IconOptions {
  size: number;
  /** The side of the track's square, as a fraction of `size`. */
  trackScale: number;
  background: keyof typeof BACKGROUND_SHAPES;
}

const ICONS: Record<string, IconOptions> = {
  'icon.png': { size: 1024, trackScale: 0.76, background: 'square' },
  // A launcher's mask can hide everything outside the central 61% of an adaptive icon.
  'adaptive-icon.png': { size: 1024, trackScale: 0.5, background: 'none' },
  'notification-icon.png': { size: 96, trackScale: 1, background: 'none' },
  'splash-icon.png': { size: 640, trackScale: 0.72, background: 'circle' },
  'favicon.png': { size: 96, trackScale: 0.88, background: 'roundedSquare' },
};

async function renderIcon(fileName: string, { size, trackScale, background }: IconOptions) {
  const backgroundSvg = `<svg width="${size}" height="${size}" fill="${PALETTES.light.primary}">${BACKGROUND_SHAPES[background]}</svg>`;
  const track = await sharp(path.join(ASSETS_DIRECTORY, 'track.svg'))
    .resize(Math.round(size * trackScale))
    .toBuffer();
  const icon = sharp(Buffer.from(backgroundSvg)).composite([{ input: track }]);
  if (background === 'square') {
    // The App Store rejects an icon that has an alpha channel.
    icon.removeAlpha();
  }
  await icon.toFile(path.join(ASSETS_DIRECTORY, fileName));
}

void Promise.all(Object.entries(ICONS).map(([fileName, options]) => renderIcon(fileName, options)));
