import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatShortDate } from '../../lib/domain/dateFormat';
import { addDays } from '../../lib/domain/dates';
import { countNights } from '../../lib/domain/rooms';
import { useRecords } from '../../store/hooks';
import { selectAssignableBookings } from '../../store/roomAssignments';
import { DateField, SelectField } from '../form';
import { Columns } from '../ui';

/** The dates of a stay, and its booking. A new check-in keeps the number of nights. */
export function StayFields({ form, venueIds, isBookingFixed }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { control } = form;
  const [bookingId, checkIn, checkOut] = useWatch({
    control,
    name: ['bookingId', 'checkIn', 'checkOut'],
  });
  const nightCount = countNights({ checkIn, checkOut });
  const bookings = useMemo(() => {
    const candidates = isBookingFixed ? [] : selectAssignableBookings(records, venueIds, checkIn);
    return [...new Set([...candidates, records.get('booking', bookingId)])].filter(Boolean);
  }, [records, venueIds, checkIn, bookingId, isBookingFixed]);

  const options = bookings.map((booking) => ({
    value: booking.id,
    label: formatBookingTitle(t, booking, records.get('customer', booking.customerId)),
    description: [formatShortDate(t, booking.date), records.get('venue', booking.venueId)?.name]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <>
      <SelectField
        control={control}
        name="bookingId"
        label={t('rooms.form.booking')}
        options={options}
        disabled={isBookingFixed}
        warning={!isBookingFixed && options.length === 0 && t('rooms.form.noBookings')}
      />
      <Columns minWidth={150}>
        <DateField
          control={control}
          name="checkIn"
          label={t('rooms.form.checkIn')}
          onValueChange={(date) =>
            form.setValue('checkOut', addDays(date, Math.max(nightCount, 1)), { shouldDirty: true })
          }
        />
        <DateField
          control={control}
          name="checkOut"
          label={t('rooms.form.checkOut')}
          minimumDate={addDays(checkIn, 1)}
          hint={nightCount > 0 && t('rooms.nightCount', { count: nightCount })}
        />
      </Columns>
    </>
  );
}
