import { colorScheme } from 'nativewind';

import type { Preferences } from '~/lib/preferences';

/** Applies `theme`. Returns a cleanup function on platforms that need a listener. */
export function applyThemePreference(theme: Preferences['theme']): (() => void) | undefined {
  colorScheme.set(theme);
  return undefined;
}
