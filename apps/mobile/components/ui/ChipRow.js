import xor from 'lodash/xor';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from './Chip';

/** Chips that wrap, or with `scroll` run to the screen's edges in one line. */
export function ChipRow({ scroll, children, style }) {
  if (!scroll) return <View style={[styles.wrapping, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** A chip for each of `options`. With `multiple`, `value` is an array. */
export function ChipGroup({ options, value, onChange, multiple, scroll, children }) {
  return (
    <ChipRow scroll={scroll}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(optionValue) : value === optionValue}
          onPress={() => onChange(multiple ? xor(value, [optionValue]) : optionValue)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -4 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -4 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
