import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceRows } from '../../components/billing/BalanceRows';
import { TotalsSummary } from '../../components/lineItems/TotalsSummary';
import { Card, Columns, Row, Stat, Text } from '../../components/ui';
import { formatDate } from '../../lib/domain/dateFormat';
import { getIndianDate } from '../../lib/domain/dates';
import { radii, spacing, useTheme } from '../../theme';
import { InvoiceLines } from './InvoiceLines';

/** An invoice or its draft as a bill. With `balance`, it ends with what is paid and what remains. */
export function InvoiceCard({ invoice, balance }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { supplier, recipient, placeOfSupply, issuedAt } = invoice;
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors.primary }]} />
      <Row wrap align="flex-start">
        <View style={styles.supplier}>
          <Text variant="section">{supplier.name}</Text>
          {supplier.gstin ? (
            <Text variant="caption">{t('invoices.gstin', { gstin: supplier.gstin })}</Text>
          ) : null}
        </View>
        <View style={styles.number}>
          <Text variant="bodyStrong" align="right">
            {supplier.chargesGst ? t('invoices.taxInvoice') : t('invoices.title')}
          </Text>
          <Text variant="caption" align="right">
            {invoice.number ?? t('invoices.draft')}
          </Text>
          {issuedAt ? (
            <Text variant="caption" align="right">
              {formatDate(t, getIndianDate(issuedAt))}
            </Text>
          ) : null}
        </View>
      </Row>
      <View style={[styles.parties, { backgroundColor: colors.background }]}>
        <Columns>
          <View>
            <Stat variant="bodyStrong" label={t('invoices.billedTo')} value={recipient.name} />
            {recipient.gstin ? <Text variant="caption">{recipient.gstin}</Text> : null}
          </View>
          {supplier.chargesGst && (
            <Stat
              variant="bodyStrong"
              label={t('invoices.placeOfSupply')}
              value={`${t(`states.${placeOfSupply}`)} (${placeOfSupply})`}
            />
          )}
        </Columns>
      </View>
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
  supplier: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  number: { marginLeft: 'auto', maxWidth: '100%' },
  parties: { padding: spacing.md, borderRadius: radii.input },
});
