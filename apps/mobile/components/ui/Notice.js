import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A tinted box that explains a state. Its children are the ways out of that state. */
export function Notice({ tone = 'primary', icon, title, message, children }) {
  return (
    <Card tone={tone} role={tone === 'danger' ? 'alert' : undefined} style={styles.notice}>
      <Row align="flex-start">
        {icon ? <Icon name={icon} size={20} color={tone} /> : null}
        <Stack grow gap="xs">
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={tone}>{message}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 14, gap: spacing.sm },
});
