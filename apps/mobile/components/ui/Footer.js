import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';

/** The bar that holds the main button of a screen or sheet. */
export function Footer({ bottomInset, onLayout, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, surface, { paddingBottom: spacing.md + bottomInset }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
