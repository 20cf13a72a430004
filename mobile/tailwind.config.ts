import path from 'node:path';

// @ts-expect-error NativeWind's declaration file for its preset is empty.
import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import { type Palette, PALETTES } from './src/components/ui/palette';

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
  );
}

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`]),
);

// Spacing is in pixels, so that a larger root font size scales only text, as it does on a phone.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, length]: [string, string]) => [
    step,
    length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
  ]),
);

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativeWindPreset as Config],
  darkMode: 'class',
  theme: { extend: { colors, spacing } },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': toCssVariables(PALETTES.light),
        '.dark:root': toCssVariables(PALETTES.dark),
      });
    }),
  ],
} satisfies Config;
