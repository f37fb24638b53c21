import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppForm } from '../../../components/form';
import { getDefaultHoldUntil } from '../../../lib/domain/bookings';
import { applySuggestedLines } from '../../../lib/domain/suggestedLines';
import {
  selectDraftTotals,
  selectExistingDraft,
  selectNewDraft,
  selectSuggestedLines,
} from '../../../store/bookingDraft';
import { useActions, usePermissions, useRecords, useToday } from '../../../store/hooks';
import { createBookingSchema } from './bookingSchema';

function useSuggestedLines(form, suggestions) {
  const previousRef = useRef(suggestions);
  useEffect(() => {
    if (isEqual(previousRef.current, suggestions)) return;
    const items = applySuggestedLines(form.getValues('items'), previousRef.current, suggestions);
    previousRef.current = suggestions;
    form.setValue('items', items, { shouldDirty: true });
  }, [form, suggestions]);
}

/**
 * Holds the draft of a new or saved booking, and keeps its items and hold in step with its slots,
 * date, guests and package. `venue` and `totals` are undefined once the member loses the venue.
 * @param {{ params: object, booking?: object, parent?: object, defaultVenueId: string }} options
 */
export function useBookingForm({ params, booking, parent, defaultVenueId }) {
  const records = useRecords();
  const today = useToday();
  const canConfirm = usePermissions().can('booking.confirm');
  const { createId } = useActions();
  // Known before saving, so that the saved booking is never taken for a clash with its own draft.
  const [bookingId] = useState(() => booking?.id ?? createId());
  const [initialDraft] = useState(() =>
    booking
      ? selectExistingDraft(records, booking)
      : selectNewDraft(records, params, { defaultVenueId, today, canConfirm }),
  );
  const getTotals = (values) =>
    selectDraftTotals(records, values, { booking: records.get('booking', bookingId), parent });
  const form = useAppForm({ schema: createBookingSchema(getTotals), defaultValues: initialDraft });
  const draft = useWatch({ control: form.control });
  const venue = records.get('venue', draft.venueId);
  useSuggestedLines(form, venue ? selectSuggestedLines(records, draft, booking) : []);

  function handlePlacementChange({ venueId, date }) {
    const { holdUntil } = draft;
    const isDefaultHold = !booking && holdUntil === getDefaultHoldUntil(draft.date, today);
    if (isDefaultHold || (holdUntil && holdUntil > date)) {
      form.setValue('holdUntil', getDefaultHoldUntil(date, today));
    }
    if (venueId !== draft.venueId) form.setValue('packageId', null);
  }

  const totals = venue && getTotals(draft);
  return { bookingId, form, draft, initialDraft, venue, totals, handlePlacementChange };
}
