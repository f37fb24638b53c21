import uniqueId from 'lodash/uniqueId';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Text, Touchable } from '../components/ui';
import { radii, SNACKBAR_MARGIN, spacing, useTheme } from '../theme';
import { useDevStore } from './devStore';

const DURATION_MS = 4000;

const hideSnackbar = () => useDevStore.setState({ snackbar: null });

export const fakeSnackbar = {
  show: (text, action) => useDevStore.setState({ snackbar: { id: uniqueId(), text, ...action } }),
};

/** Draws what `fakeSnackbar` was last asked to show. */
export function FakeSnackbar() {
  const { colors } = useTheme();
  const snackbar = useDevStore((state) => state.snackbar);
  useEffect(() => {
    const timer = setTimeout(hideSnackbar, DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);
  if (!snackbar) return null;

  function handleAction() {
    hideSnackbar();
    snackbar.onAction();
  }

  // A new portal for each message keeps it above a sheet that opened after the previous one.
  return (
    <Portal key={snackbar.id}>
      <View role="status" style={[styles.bar, { backgroundColor: colors.banner }]}>
        <Text color="onBanner" style={styles.text}>
          {snackbar.text}
        </Text>
        {snackbar.actionLabel && (
          <Touchable onPress={handleAction} style={styles.action}>
            <Text variant="label" color="accent">
              {snackbar.actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: SNACKBAR_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    pointerEvents: 'box-none',
  },
  text: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: { padding: spacing.lg },
});
