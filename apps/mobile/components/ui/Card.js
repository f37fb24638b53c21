import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

/** A rounded surface, tinted by `tone` and pressable with `onPress`. */
export function Card({ tone, padded = true, style, ...containerProps }) {
  const { colors, tones } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const surface = tone
    ? { backgroundColor: tones[tone].background, borderColor: tones[tone].border }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Container {...containerProps} style={[styles.card, surface, padded && styles.padded, style]} />
  );
}

/** A card of rows with dividers between them. Without rows it draws nothing. */
export function ListCard({ children, style }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card padded={false} style={[styles.list, style]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
