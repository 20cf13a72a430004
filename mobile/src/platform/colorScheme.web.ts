import { colorScheme } from 'nativewind';

import type { Preferences } from '~/lib/preferences';

/** In the browser, NativeWind's class mode does not follow the system scheme by itself. */
export function applyThemePreference(theme: Preferences['theme']): (() => void) | undefined {
  if (theme !== 'system') {
    colorScheme.set(theme);
    return undefined;
  }
  const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');
  const applySystemScheme = () => colorScheme.set(darkQuery.matches ? 'dark' : 'light');
  applySystemScheme();
  darkQuery.addEventListener('change', applySystemScheme);
  return () => darkQuery.removeEventListener('change', applySystemScheme);
}
