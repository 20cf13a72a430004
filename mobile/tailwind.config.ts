import path from 'node:path';

// @ts-expect-error NativeWind's declaration file for its preset is empty.
import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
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

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativeWindPreset as Config],
  darkMode: 'class',
  theme: { extend: { colors } },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': toCssVariables(PALETTES.light),
        '.dark:root': toCssVariables(PALETTES.dark),
      });
    }),
  ],
} satisfies Config;
