import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecords, useToday } from '../../store/hooks';
import { ListRow } from '../ui';
import { formatEnquirySummary, SOURCE_ICONS } from './enquiryText';
import { StagePill } from './StagePill';

/** An enquiry in one row. Without `onOpen`, it navigates to the enquiry. */
export function EnquiryRow({ enquiry, onOpen }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const customer = useRecords().get('customer', enquiry.customerId);
  const enquiryId = enquiry.id;
  return (
    <ListRow
      icon={SOURCE_ICONS[enquiry.source]}
      tone="neutral"
      title={customer?.name}
      subtitle={formatEnquirySummary(t, enquiry, today)}
      trailing={<StagePill enquiry={enquiry} />}
      onPress={() => (onOpen ? onOpen(enquiryId) : navigate('EnquiryDetail', { enquiryId }))}
    />
  );
}
