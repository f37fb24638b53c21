import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { calculateGrandTotal } from '../../lib/domain/tax';
import { selectQuotation } from '../../store/enquiries';
import { useRecords, useToday } from '../../store/hooks';
import { selectQuotationSupply } from '../../store/quotations';
import { ListRow } from '../ui';

/** Opens an enquiry's quotation, and shows its total and validity once there is one. */
export function QuotationRow({ enquiry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const records = useRecords();
  const today = useToday();
  const quotation = selectQuotation(records, enquiry.id);
  const rowProps = {
    icon: 'file-document-edit-outline',
    onPress: () => navigate('Quotation', { enquiryId: enquiry.id }),
  };
  if (!quotation) {
    return (
      <ListRow {...rowProps} title={t('quotations.create')} subtitle={t('quotations.createHint')} />
    );
  }

  const date = formatShortDate(t, quotation.validUntil, today);
  const isExpired = quotation.validUntil < today;
  const supply = selectQuotationSupply(records, enquiry, { ...quotation, guests: enquiry.guests });
  return (
    <ListRow
      {...rowProps}
      chevron
      tone={isExpired ? 'warning' : 'primary'}
      title={t('quotations.title')}
      subtitle={isExpired ? t('quotations.expired', { date }) : t('quotations.valid', { date })}
      value={formatRupees(calculateGrandTotal(supply))}
    />
  );
}
