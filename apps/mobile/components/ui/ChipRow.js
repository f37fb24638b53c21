import xor from 'lodash/xor';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from './Chip';
import { useScrollIntoView } from './useScrollIntoView';

/** Chips that wrap, or with `scroll` run to the screen's edges in one line. */
export function ChipRow({ scroll, scrollProps, children, style }) {
  if (!scroll) return <View style={[styles.wrapping, style]}>{children}</View>;
  return (
    <ScrollView
      {...scrollProps}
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

/** A chip for each of `options`. With `multiple`, `value` is an array. A single choice scrolls into view. */
export function ChipGroup({ options, value, onChange, multiple, scroll, children }) {
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const scrollProps = useScrollIntoView(multiple ? undefined : layoutsByValue[value]);

  function recordLayout(optionValue, layout) {
    if (scroll) setLayoutsByValue((layouts) => ({ ...layouts, [optionValue]: layout }));
  }

  return (
    <ChipRow scroll={scroll} scrollProps={scrollProps}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(optionValue) : value === optionValue}
          onLayout={(event) => recordLayout(optionValue, event.nativeEvent.layout)}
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
