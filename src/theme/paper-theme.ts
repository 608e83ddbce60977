// Paper's Babel plugin has no mapping for MD3DarkTheme: importing it bundles the whole library.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, type Theme } from './tokens';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.normal, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.primary.text,
      error: tones.emergency.text,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.surface,
      onSurface: colors.foreground,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.background,
    },
  };
}
