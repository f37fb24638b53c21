import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, ListCard, ProgressBar, Row, SectionHeader, Stack, Stat, Text } from '../ui';

/** A report's main figure, above the rows that explain it. */
export function ReportHeadline({ label, value, children }) {
  return (
    <Card>
      <Stat variant="display" label={label} value={value} />
      {children}
    </Card>
  );
}

/**
 * Compares `rows`, each `{ label, value, caption?, progress, tone? }`, as bars. `progress` is from 0
 * to 1. Without rows it draws nothing.
 */
export function BarList({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <ListCard>
        {rows.map(({ label, value, caption, progress, tone = 'primary' }, rowIndex) => (
          <Stack key={rowIndex} gap="sm" style={styles.row}>
            <Row wrap justify="space-between">
              <Text variant="bodyStrong" style={styles.label}>
                {label}
              </Text>
              <Text variant="bodyStrong" style={styles.value}>
                {value}
              </Text>
            </Row>
            <ProgressBar progress={progress} label={label} tone={tone} />
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </Stack>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
});
