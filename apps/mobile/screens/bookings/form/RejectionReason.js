import { useTranslation } from 'react-i18next';

import { BookingRow } from '../../../components/bookings/BookingRow';
import { ListCard, Text } from '../../../components/ui';
import { getErrorKey } from '../../../lib/api/errors';
import { useRecords } from '../../../store/hooks';

/** Says why a booking was rejected. If its enquiry was converted first, it shows that booking. */
export function RejectionReason({ entry: { mutation, rejection } }) {
  const { t } = useTranslation();
  const records = useRecords();
  const enquiryChange = mutation.changes.find(({ entity }) => entity === 'enquiry');
  const enquiry = records.get('enquiry', enquiryChange?.id);
  const enquiryBooking = records.get('booking', enquiry?.bookingId);

  return (
    <>
      <Text color="secondaryText">
        {rejection.code === 'slot_conflict'
          ? t('bookings.resolve.explanation')
          : t(getErrorKey(rejection))}
      </Text>
      {rejection.code === 'enquiry_converted' && enquiryBooking && (
        <ListCard>
          <BookingRow booking={enquiryBooking} />
        </ListCard>
      )}
    </>
  );
}
