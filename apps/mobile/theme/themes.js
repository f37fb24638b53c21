import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkPalette, lightPalette } from './palettes';
import { fontFamilies } from './typography';

function createTheme(baseTheme, { colors, tones }) {
  return {
    ...baseTheme,
    tones,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primaryContainer: tones.primary.background,
      onPrimaryContainer: tones.primary.foreground,
      error: tones.danger.foreground,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.outline,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);
