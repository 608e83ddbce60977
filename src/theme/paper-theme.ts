import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, type Theme } from './tokens';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.normal, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.text,
      error: tones.emergency.text,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.surface,
      onSurface: colors.foreground,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.background,
    },
  };
}
