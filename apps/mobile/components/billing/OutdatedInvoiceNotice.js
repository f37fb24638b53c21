import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBillCancelled } from '../../lib/domain/balance';
import { calculateOverbilledPaise, isInvoiceOutdated } from '../../lib/domain/invoice';
import { usePermissions } from '../../store/hooks';
import { Chip, ChipRow, Notice } from '../ui';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';

function formatOutdatedMessage(t, { isCancelled, canVoid }) {
  if (isCancelled) {
    return canVoid ? t('invoices.outdated.cancelledMessage') : t('errors.invoice_credited');
  }
  return [t('invoices.outdated.message'), !canVoid && t('errors.invoice_credited')]
    .filter(Boolean)
    .join(' ');
}

/** Says that the issued invoice no longer matches its booking, and offers the corrections that fit. */
export function OutdatedInvoiceNotice({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const [voidedInvoice, setVoidedInvoice] = useState(null);
  const { booking, invoice, creditNotes } = bill;
  const isCancelled = isBillCancelled(bill);
  const canVoid = creditNotes.length === 0;
  const canCredit = calculateOverbilledPaise(bill) > 0;
  const canReissue = !isCancelled || booking.cancellationChargePaise > 0;
  const voidLabel = canReissue ? t('invoices.void.reissue') : t('invoices.void.action');
  return (
    <>
      {isInvoiceOutdated(bill) && (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          title={isCancelled ? t('invoices.outdated.cancelledTitle') : t('invoices.outdated.title')}
          message={formatOutdatedMessage(t, { isCancelled, canVoid })}
        >
          {can('invoice.issue') && (canVoid || canCredit) && (
            <ChipRow>
              {canVoid && <Chip label={voidLabel} onPress={() => setVoidedInvoice(invoice)} />}
              {canCredit && (
                <Chip
                  label={t('invoices.creditNote.issue')}
                  onPress={() => navigation.navigate('CreditNoteForm', { invoiceId: invoice.id })}
                />
              )}
            </ChipRow>
          )}
        </Notice>
      )}
      {voidedInvoice && (
        <VoidInvoiceSheet
          invoice={voidedInvoice}
          onVoided={() => canReissue && navigation.navigate('Invoice', { bookingId: booking.id })}
          onClose={() => setVoidedInvoice(null)}
        />
      )}
    </>
  );
}
