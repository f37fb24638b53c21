import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatShortDate } from '../../lib/domain/dateFormat';
import { addDays } from '../../lib/domain/dates';
import { countNights, isStayFarFrom } from '../../lib/domain/rooms';
import { selectFunctions } from '../../store/bookings';
import { useRecords } from '../../store/hooks';
import { selectAssignableBookings } from '../../store/roomAssignments';
import { DateField, SelectField } from '../form';
import { Columns, Notice } from '../ui';

/**
 * The dates of a stay, and its booking unless that is fixed. A new check-in keeps the number of
 * nights. The dates follow the chosen booking until the user picks them, here or in the grid.
 */
export function StayFields({ form, venueIds, isBookingFixed, hasChosenNight }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { control } = form;
  const [bookingId, checkIn, checkOut] = useWatch({
    control,
    name: ['bookingId', 'checkIn', 'checkOut'],
  });
  const [hasChosenDates, setHasChosenDates] = useState(hasChosenNight);
  const nightCount = countNights({ checkIn, checkOut });
  const booking = records.get('booking', bookingId);
  const isFarFromEvent =
    booking &&
    selectFunctions(records, booking).every(({ date }) =>
      isStayFarFrom({ checkIn, checkOut }, date),
    );

  function moveStay(date) {
    form.setValue('checkIn', date, { shouldDirty: true });
    form.setValue('checkOut', addDays(date, Math.max(nightCount, 1)), { shouldDirty: true });
  }

  function handleCheckInChange(date) {
    setHasChosenDates(true);
    moveStay(date);
  }

  return (
    <>
      {!isBookingFixed && (
        <BookingField
          control={control}
          booking={booking}
          venueIds={venueIds}
          fromDate={hasChosenDates ? checkIn : form.formState.defaultValues.checkIn}
          onValueChange={(id) => !hasChosenDates && moveStay(records.get('booking', id).date)}
        />
      )}
      <Columns minWidth={150}>
        <DateField
          control={control}
          name="checkIn"
          label={t('rooms.form.checkIn')}
          onValueChange={handleCheckInChange}
        />
        <DateField
          control={control}
          name="checkOut"
          label={t('rooms.form.checkOut')}
          minimumDate={addDays(checkIn, 1)}
          hint={nightCount > 0 && t('rooms.nightCount', { count: nightCount })}
          onValueChange={() => setHasChosenDates(true)}
        />
      </Columns>
      {isFarFromEvent && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('rooms.form.farFromEvent', {
            date: formatShortDate(t, booking.date, checkIn),
          })}
        />
      )}
    </>
  );
}

function BookingField({ booking: chosenBooking, venueIds, fromDate, ...fieldProps }) {
  const { t } = useTranslation();
  const records = useRecords();
  const candidates = useMemo(
    () => selectAssignableBookings(records, venueIds, fromDate),
    [records, venueIds, fromDate],
  );
  const options = [...new Set([...candidates, chosenBooking])].filter(Boolean).map((booking) => ({
    value: booking.id,
    label: formatBookingTitle(t, booking, records.get('customer', booking.customerId)),
    description: [formatShortDate(t, booking.date), records.get('venue', booking.venueId)?.name]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <SelectField
      {...fieldProps}
      name="bookingId"
      label={t('rooms.form.booking')}
      options={options}
      warning={options.length === 0 && t('rooms.form.noBookings')}
    />
  );
}
