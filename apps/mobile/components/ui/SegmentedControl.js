import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

/** Switches between two to four views. `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  const hasTwoRows = useIsNarrow() && options.length === 4;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoRows && styles.halfWidth]}
          >
            <View
              // Android loses the radius of a flattened view that gains a background.
              collapsable={false}
              style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}
            >
              <Text variant="label" align="center" color={isSelected ? 'primary' : 'neutral'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  halfWidth: { flexBasis: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
