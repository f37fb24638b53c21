import { StyleSheet } from 'react-native';

import { Card, Columns, IconButton, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';

/** One entry of a repeated group of fields, which are laid out side by side. */
export function RemovableCard({ title, removeLabel, onRemove, children }) {
  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="trash-can-outline" label={removeLabel} onPress={onRemove} />
      </Row>
      <Columns minWidth={140}>{children}</Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1 },
});
