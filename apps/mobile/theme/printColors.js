import { lightPalette } from './palettes';

const { colors, tones } = lightPalette;

/** The colours of printed documents, which are on white paper in either colour scheme. */
export const printColors = {
  ...colors,
  outline: colors.chipOutline,
  primaryContainer: tones.primary.background,
  warning: tones.warning.foreground,
  warningContainer: tones.warning.background,
};
