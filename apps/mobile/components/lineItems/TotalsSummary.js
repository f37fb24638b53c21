import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRupees } from '../../lib/domain/money';
import { listTotalRows } from '../../lib/domain/summaryRows';
import { radii, spacing, useTheme } from '../../theme';
import { KeyValueRow, Row, Stack, Text } from '../ui';

const WITH_PAISE = { showPaise: true };

/** The discount, taxes, round-off and total of `calculateInvoiceTotals`. `stateCode` is the venue's. */
export function TotalsSummary({ totals, stateCode, chargesGst = true }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Stack gap="sm">
      {listTotalRows(t, totals, { stateCode, chargesGst }).map(
        ({ label, amountPaise, emphasis }) =>
          emphasis ? (
            <Row
              key={label}
              accessible
              wrap
              justify="space-between"
              style={[styles.total, { backgroundColor: tones.primary.background }]}
            >
              <Text variant="section" color="primary">
                {label}
              </Text>
              <Text variant="amount" color="primary">
                {formatRupees(amountPaise, WITH_PAISE)}
              </Text>
            </Row>
          ) : (
            <KeyValueRow key={label} label={label} value={formatRupees(amountPaise, WITH_PAISE)} />
          ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.md, borderRadius: radii.input },
});
