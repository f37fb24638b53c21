import { useTheme } from '../../theme';

/**
 * Resolves a colour name in the current theme.
 * @param {string} name A tone, which gives its foreground, or a key of `theme.colors`.
 * @returns {string} The colour value.
 */
export function useColor(name) {
  const { colors, tones } = useTheme();
  return tones[name]?.foreground ?? colors[name];
}
