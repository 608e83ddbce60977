import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './tokens';

export function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: tones.primary.text,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: tones.emergency.fill,
    },
  };
}
