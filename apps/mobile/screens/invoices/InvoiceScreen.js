import { useTranslation } from 'react-i18next';

import { useStatement } from '../../components/billing/useStatement';
import { NotFoundState, Screen } from '../../components/ui';
import { useRecords } from '../../store/hooks';
import { InvoicePreview } from './InvoicePreview';
import { IssuedInvoice } from './IssuedInvoice';

/** The invoice of `invoiceId`; without one, the booking's issued invoice or else its preview. */
export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const { bookingId, invoiceId } = route.params;
  const statement = useStatement(bookingId);
  const invoice = useRecords().get('invoice', invoiceId) ?? statement?.bill.invoice;
  if (!statement) {
    return (
      <Screen title={t('invoices.title')}>
        <NotFoundState />
      </Screen>
    );
  }
  return invoice ? (
    <IssuedInvoice invoice={invoice} bill={statement.bill} />
  ) : (
    <InvoicePreview bill={statement.bill} />
  );
}
