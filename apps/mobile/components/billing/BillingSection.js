import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { canEditBill, isBillCancelled } from '../../lib/domain/balance';
import { formatRupees } from '../../lib/domain/money';
import { sortPayments } from '../../lib/domain/payments';
import { usePermissions, useRecords } from '../../store/hooks';
import { selectInvoices } from '../../store/invoices';
import { ListCard, Notice, SectionHeader, Stack, Text } from '../ui';
import { BillingShortcuts } from './BillingShortcuts';
import { CancellationChargeRow } from './CancellationChargeRow';
import { CreditNoteRow } from './CreditNoteRow';
import { InstalmentList } from './InstalmentList';
import { InvoiceRow } from './InvoiceRow';
import { OutdatedInvoiceNotice } from './OutdatedInvoiceNotice';
import { PaymentNotice } from './PaymentNotice';
import { PaymentRow } from './PaymentRow';
import { useStatement } from './useStatement';

/** The invoices, payments, deposit and instalments of a booking's whole wedding. */
export function BillingSection({ bookingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { can } = usePermissions();
  const statement = useStatement(bookingId);
  if (!statement || !can('payment.read')) return null;

  const { bill, balance, schedule } = statement;
  const { booking, creditNotes, payments } = bill;
  const isCancelled = isBillCancelled(bill);
  const isPlanEditable = canEditBill(bill, can);
  return (
    <Stack>
      <SectionHeader title={t('payments.title')} />
      <OutdatedInvoiceNotice bill={bill} />
      {balance.balancePaise < 0 && (
        <PaymentNotice
          tone="warning"
          icon="cash-refund"
          title={t('payments.refundAmountDue', { amount: formatRupees(-balance.balancePaise) })}
          bookingId={booking.id}
          kinds={['refund']}
        />
      )}
      {payments.length === 0 && <Text color="secondaryText">{t('payments.noPayments')}</Text>}
      <ListCard>
        {isCancelled && <CancellationChargeRow booking={booking} />}
        {selectInvoices(records, booking.id).map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
        {creditNotes.map((creditNote) => (
          <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
        ))}
        {sortPayments(payments).map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
      {balance.depositHeldPaise > 0 && (
        <PaymentNotice
          icon="shield-lock-outline"
          title={t('payments.deposit.title')}
          message={t('invoices.closing.depositHeld', {
            amount: formatRupees(balance.depositHeldPaise),
          })}
          bookingId={booking.id}
          kinds={['deposit_refund', 'deposit_applied']}
        />
      )}
      {balance.depositHeldPaise < 0 && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          message={t('payments.deposit.short', { amount: formatRupees(-balance.depositHeldPaise) })}
        />
      )}
      <BillingShortcuts bill={bill} balance={balance} canEditInstalments={isPlanEditable} />
      {!isCancelled && booking.instalments.length > 0 && (
        <>
          <SectionHeader
            title={t('payments.instalments.title')}
            actionLabel={isPlanEditable && t('common.edit')}
            onAction={() => navigation.navigate('Instalments', { bookingId: booking.id })}
          />
          <InstalmentList schedule={schedule} />
        </>
      )}
    </Stack>
  );
}
