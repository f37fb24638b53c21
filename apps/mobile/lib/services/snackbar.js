import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { lightTheme, SNACKBAR_MARGIN } from '../../theme';

const DURATION_MS = 4000;

export const snackbar = {
  /**
   * @param {string} text
   * @param {{ actionLabel: string, onAction: () => void }} [action]
   */
  show(text, action) {
    const { colors } = lightTheme;
    // Only Android's snackbar announces itself to a screen reader.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    Snackbar.show({
      text,
      duration: DURATION_MS,
      numberOfLines: 4,
      marginBottom: SNACKBAR_MARGIN,
      textColor: colors.onBanner,
      backgroundColor: colors.banner,
      action: action && {
        text: action.actionLabel,
        textColor: colors.accent,
        onPress: () => action.onAction(),
      },
    });
  },
};
