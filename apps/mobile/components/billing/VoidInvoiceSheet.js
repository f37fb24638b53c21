import { useTranslation } from 'react-i18next';

import { useActions } from '../../store/hooks';
import { VoidSheet } from './VoidSheet';

/** Voids an invoice on the server, and calls `onVoided` once the phone has the result. */
export function VoidInvoiceSheet({ invoice, onVoided, onClose }) {
  const { t } = useTranslation();
  const { api, syncNow } = useActions();

  async function voidInvoice(reason) {
    await api.invoices.voidInvoice(invoice.id, reason);
    await syncNow();
    onVoided?.();
  }

  return (
    <VoidSheet
      title={t('invoices.void.action')}
      message={t('invoices.void.message')}
      onVoid={voidInvoice}
      onClose={onClose}
    />
  );
}
