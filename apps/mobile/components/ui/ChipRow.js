import xor from 'lodash/xor';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Chip } from './Chip';

/** Chips that wrap, or with `scroll` run to the screen's edges in one line. */
export function ChipRow({ scroll, scrollRef, children, style }) {
  if (!scroll) return <View style={[styles.wrapping, style]}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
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
  const scrollRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = multiple ? undefined : offsetsByValue[value];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    // Part of the previous chip stays visible, to show that the row scrolls.
    scrollRef.current.scrollTo({ x: Math.max(selectedOffset - 2 * sizes.touchTarget, 0) });
  }, [selectedOffset]);

  function recordOffset(optionValue, { x }) {
    if (scroll) setOffsetsByValue((offsets) => ({ ...offsets, [optionValue]: x }));
  }

  return (
    <ChipRow scroll={scroll} scrollRef={scrollRef}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(optionValue) : value === optionValue}
          onLayout={(event) => recordOffset(optionValue, event.nativeEvent.layout)}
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
