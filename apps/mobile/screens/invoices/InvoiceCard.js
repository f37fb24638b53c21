import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceRows } from '../../components/billing/BalanceRows';
import { TotalsSummary } from '../../components/lineItems/TotalsSummary';
import { Card, Row, Stat, Text, useIsNarrow } from '../../components/ui';
import { formatDate } from '../../lib/domain/dateFormat';
import { getIndianDate } from '../../lib/domain/dates';
import { radii, spacing, useTheme } from '../../theme';
import { InvoiceLines } from './InvoiceLines';

function Letterhead({ invoice: { supplier, number, issuedAt } }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const align = isNarrow ? 'left' : 'right';
  return (
    <View style={[styles.letterhead, !isNarrow && styles.sideBySide]}>
      <View style={!isNarrow && styles.supplier}>
        <Text variant="section">{supplier.name}</Text>
        {supplier.gstin ? (
          <Text variant="caption">{t('invoices.gstin', { gstin: supplier.gstin })}</Text>
        ) : null}
      </View>
      <View style={!isNarrow && styles.number}>
        <Text variant="bodyStrong" align={align}>
          {supplier.chargesGst ? t('invoices.taxInvoice') : t('invoices.title')}
        </Text>
        <Text variant="caption" align={align}>
          {number ?? t('invoices.draft')}
        </Text>
        {issuedAt ? (
          <Text variant="caption" align={align}>
            {formatDate(t, getIndianDate(issuedAt))}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function Parties({ invoice: { supplier, recipient, placeOfSupply } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      wrap
      gap="md"
      align="flex-start"
      style={[styles.parties, { backgroundColor: colors.background }]}
    >
      <View style={styles.party}>
        <Stat variant="bodyStrong" label={t('invoices.billedTo')} value={recipient.name} />
        {recipient.gstin ? <Text variant="caption">{recipient.gstin}</Text> : null}
      </View>
      {supplier.chargesGst && (
        <View style={styles.party}>
          <Stat
            variant="bodyStrong"
            label={t('invoices.placeOfSupply')}
            value={`${t(`states.${placeOfSupply}`)} (${placeOfSupply})`}
          />
        </View>
      )}
    </Row>
  );
}

/** An invoice or its draft as a bill. With `balance`, it ends with what is paid and what remains. */
export function InvoiceCard({ invoice, balance }) {
  const { colors } = useTheme();
  const { supplier } = invoice;
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.primary }]} />
      <Letterhead invoice={invoice} />
      <Parties invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <TotalsSummary
        totals={invoice}
        stateCode={supplier.stateCode}
        chargesGst={supplier.chargesGst}
      />
      {balance && <BalanceRows balance={balance} shownTotalPaise={invoice.grandTotal} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg + spacing.xs },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 5 },
  letterhead: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  supplier: { flex: 1 },
  number: { maxWidth: '48%' },
  party: { flexGrow: 1, maxWidth: '100%' },
  parties: { padding: spacing.md, borderRadius: radii.input },
});
