import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BalanceStrip } from '../../components/billing/BalanceStrip';
import { Card, EmptyState, Screen } from '../../components/ui';
import { calculateOpeningPaise, canEditBill, isBillCancelled } from '../../lib/domain/balance';
import { usePermissions } from '../../store/hooks';
import { ImportedTotalNotice } from './ImportedTotalNotice';

/** Says why a bill has no line to invoice, and what to do about it. */
export function NothingToInvoice({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  if (calculateOpeningPaise(bill) > 0) {
    return (
      <Screen title={t('invoices.title')}>
        <ImportedTotalNotice bill={bill} />
        <Card>
          <BalanceStrip bookingId={bill.booking.id} />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title={t('invoices.title')}>
      <EmptyState
        icon="file-document-outline"
        title={t('invoices.emptyTitle')}
        message={
          isBillCancelled(bill) ? t('invoices.emptyCancelledMessage') : t('invoices.emptyMessage')
        }
        actionLabel={canEditBill(bill, can) && t('items.add')}
        onAction={() => navigation.navigate('BookingForm', { bookingId: bill.functions[0].id })}
      />
    </Screen>
  );
}
