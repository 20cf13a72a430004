import { useColorScheme } from 'nativewind';

import { type Palette, PALETTES } from './palette';

/** Returns the current colors, for props that cannot take a Tailwind class. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme().colorScheme ?? 'light'];
}
