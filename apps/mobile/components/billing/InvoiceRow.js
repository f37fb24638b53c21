import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/domain/dateFormat';
import { getIndianDate } from '../../lib/domain/dates';
import { formatRupees } from '../../lib/domain/money';
import { ListRow, Pill } from '../ui';

/** An issued or void invoice, which opens it. */
export function InvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, bookingId, number, grandTotal, issuedAt } = invoice;
  const isVoid = invoice.status === 'void';
  return (
    <ListRow
      icon="file-document-outline"
      tone={isVoid ? 'neutral' : 'primary'}
      title={t('invoices.numbered', { number })}
      subtitle={`${formatRupees(grandTotal)} · ${formatDate(t, getIndianDate(issuedAt))}`}
      onPress={() => navigation.navigate('Invoice', { bookingId, invoiceId: id })}
    >
      {isVoid && <Pill tone="danger" label={t('payments.void.label')} />}
    </ListRow>
  );
}
