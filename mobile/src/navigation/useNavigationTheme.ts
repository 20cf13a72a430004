import type { Theme } from '@react-navigation/native';
import { useColorScheme } from 'nativewind';

import { usePalette } from '~/components/ui/usePalette';

/** The same system font as the content's text. */
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useColorScheme().colorScheme === 'dark',
    fonts: FONTS,
    colors: {
      primary: palette.link,
      background: palette.page,
      card: palette.surface,
      text: palette.main,
      border: palette.outline,
      notification: palette.danger,
    },
  };
}
