import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Garland } from './Garland';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const ART_SIZE = 168;

/** Says what to add first. `compact` leaves out the art, for use inside a section or sheet. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionIcon = 'plus',
  onAction,
  compact,
  children,
}) {
  const { tones } = useTheme();
  return (
    <Stack gap="lg" style={[styles.container, compact && styles.compact]}>
      {compact ? (
        <Icon name={icon} size={36} color="primary" />
      ) : (
        <View style={[styles.art, { backgroundColor: tones.primary.background }]}>
          <Garland width={ART_SIZE} />
          <Icon name={icon} size={72} color="primary" />
        </View>
      )}
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant={compact ? 'section' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {actionLabel && onAction ? (
        <Button
          variant={compact ? 'secondary' : 'primary'}
          icon={actionIcon}
          label={actionLabel}
          onPress={onAction}
          style={compact && styles.compactAction}
        />
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 56 },
  compact: { gap: spacing.sm, paddingVertical: spacing.xl },
  art: {
    width: ART_SIZE,
    height: ART_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    borderRadius: ART_SIZE / 2,
    overflow: 'hidden',
  },
  text: { maxWidth: '100%', paddingHorizontal: spacing.sm },
  compactAction: { marginTop: spacing.sm },
});
