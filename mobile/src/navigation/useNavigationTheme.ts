import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'nativewind';

import { usePalette } from '~/components/ui/usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useColorScheme().colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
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
