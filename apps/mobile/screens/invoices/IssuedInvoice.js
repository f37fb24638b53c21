import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditNoteRow } from '../../components/billing/CreditNoteRow';
import { OutdatedInvoiceNotice } from '../../components/billing/OutdatedInvoiceNotice';
import { ShareFooter } from '../../components/billing/ShareFooter';
import { useRecordSharing } from '../../components/billing/useRecordSharing';
import { VoidInvoiceSheet } from '../../components/billing/VoidInvoiceSheet';
import { Chip, ChipRow, ListCard, Notice, OverflowMenu, Screen } from '../../components/ui';
import { calculateCreditedPaise } from '../../lib/domain/balance';
import { getSettlement } from '../../lib/domain/invoice';
import { usePermissions } from '../../store/hooks';
import { InvoiceCard } from './InvoiceCard';

/** An issued or void invoice, with the ways to share and correct it. */
export function IssuedInvoice({ invoice, bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const sharing = useRecordSharing('invoice', invoice);
  const [isVoiding, setIsVoiding] = useState(false);
  const isVoid = invoice.status === 'void';
  const canCorrect = can('invoice.issue') && !isVoid;
  const creditNotes = bill.creditNotes.filter(({ invoiceId }) => invoiceId === invoice.id);
  const balance = getSettlement(bill, invoice)?.balance;
  const showInvoice = (invoiceId) => navigation.setParams({ invoiceId });

  function openVoidSheet() {
    // Naming the invoice keeps it on screen once it is no longer the booking's issued one.
    showInvoice(invoice.id);
    setIsVoiding(true);
  }

  const menuItems = [
    can('payment.write') &&
      balance?.balancePaise > 0 && {
        label: t('payments.formTitles.payment'),
        icon: 'cash-plus',
        onPress: () => navigation.navigate('PaymentForm', { bookingId: invoice.bookingId }),
      },
    { label: t('common.print'), icon: 'printer-outline', onPress: sharing.printPdf },
    canCorrect &&
      calculateCreditedPaise(creditNotes) < invoice.grandTotal && {
        label: t('invoices.creditNote.issue'),
        icon: 'file-undo-outline',
        onPress: () => navigation.navigate('CreditNoteForm', { invoiceId: invoice.id }),
      },
    canCorrect &&
      creditNotes.length === 0 && {
        label: t('invoices.void.action'),
        icon: 'cancel',
        destructive: true,
        onPress: openVoidSheet,
      },
  ];
  return (
    <Screen
      refreshable
      title={t('invoices.title')}
      actions={<OverflowMenu items={menuItems} />}
      footer={<ShareFooter sharing={sharing} />}
    >
      {isVoid ? (
        <Notice
          tone="danger"
          icon="cancel"
          title={t('invoices.void.title')}
          message={invoice.voidReason}
        >
          {can('invoice.issue') && !bill.invoice && (
            <ChipRow>
              <Chip label={t('invoices.reissue')} onPress={() => showInvoice(undefined)} />
            </ChipRow>
          )}
        </Notice>
      ) : (
        <OutdatedInvoiceNotice bill={bill} />
      )}
      <InvoiceCard invoice={invoice} balance={balance} />
      <ListCard>
        {creditNotes.map((creditNote) => (
          <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
        ))}
      </ListCard>
      {isVoiding && <VoidInvoiceSheet invoice={invoice} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}
