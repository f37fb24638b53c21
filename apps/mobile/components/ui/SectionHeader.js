import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** A section's title, with an optional link at the end, or below it when both do not fit. */
export function SectionHeader({ title, actionLabel, actionIcon, onAction }) {
  return (
    <Row wrap style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {actionLabel && onAction ? (
        <Button compact variant="text" icon={actionIcon} label={actionLabel} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, rowGap: 0, alignContent: 'center', marginTop: -4, marginBottom: -8 },
  // Yoga never wraps beside a child that is the only one to both grow and shrink.
  title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%', paddingVertical: 8 },
});
