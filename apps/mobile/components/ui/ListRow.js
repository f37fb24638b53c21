import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { DateBadge } from './DateBadge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

/**
 * A row that starts with an `icon` tile, a `date` badge or a `leading` element, and ends with a
 * `value`, a `trailing` element or a chevron. `action` is a control beside the pressable area.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  date,
  tone,
  leading,
  value,
  valueColor,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !value && !trailing && !action,
  children,
  ...accessibilityProps
}) {
  const isNarrow = useIsNarrow();
  const pressableProps = onPress ? { onPress, ...accessibilityProps } : accessibilityProps;
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="xs">
      <Container {...pressableProps} style={styles.content}>
        {icon ? <IconTile icon={icon} tone={tone} /> : null}
        {date ? <DateBadge date={date} tone={tone} /> : null}
        {leading}
        <View style={styles.columns}>
          <View style={styles.labels}>
            <Text variant="bodyStrong">{title}</Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            {children}
          </View>
          {value || trailing ? (
            <View style={styles.trailing}>
              {value ? (
                <Text variant="bodyStrong" color={valueColor}>
                  {value}
                </Text>
              ) : null}
              {trailing}
            </View>
          ) : null}
        </View>
        {chevron && (
          <View style={isNarrow && styles.narrowChevron}>
            <Icon name="chevron-right" />
          </View>
        )}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // The trailing column moves under the labels when it would leave them too narrow.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // With flexShrink, Yoga would ignore the basis of the only flexible child and never wrap.
  labels: { flexGrow: 1, flexBasis: 120, maxWidth: '100%' },
  // The icon gives its blank sides to the labels, where a long word needs them.
  narrowChevron: { marginLeft: -spacing.lg, marginRight: -spacing.md },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
