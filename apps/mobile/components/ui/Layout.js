import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme } from '../../theme';

/** Stacks children vertically. `gap` is a key of `spacing`; `grow` takes the free space. */
export function Stack({ gap = 'md', grow, style, ...viewProps }) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, grow && styles.grow, style]} />;
}

/** Lays children out horizontally. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...viewProps}
      style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]}
    />
  );
}

/** Columns of equal width, which wrap when one would be narrower than `minWidth` at 100% font size. */
export function Columns({ gap = 'md', minWidth = 120, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={gap} align="stretch" wrap>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </Row>
  );
}

/** A horizontal rule. */
export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  column: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1 },
});
