// A draft is the booking form's values: a booking's fields, its `customer` and its `items`.
import { calculateOpeningPaise } from '../lib/domain/balance';
import { EVENT_TYPES, getDefaultHoldUntil, isLive } from '../lib/domain/bookings';
import { countBilledPlates } from '../lib/domain/catering';
import { buildCustomerValues } from '../lib/domain/customers';
import { sumPaise } from '../lib/domain/money';
import { expandComponents } from '../lib/domain/packages';
import {
  applySuggestedLines,
  buildHallLine,
  combineSuggestedLines,
  isSameLine,
} from '../lib/domain/suggestedLines';
import { calculateGrandTotal, calculateGrossPaise } from '../lib/domain/tax';
import { getTaxTreatment } from '../lib/domain/taxDefaults';
import { selectIsMuhurat } from './auspiciousDates';
import { selectBookingLineItems, selectBookingSlots, selectFunctions } from './bookings';
import { selectCateringOrder } from './catering';
import { selectConversionDraft } from './enquiries';

/**
 * Returns the line items that a draft's slots and package suggest.
 * @param {object} records
 * @param {{ venueId: string, date: string, slotIds: string[], packageId?: string, guests?: number }} draft
 * @param {object} [booking] The saved booking. Its hall lines keep their prices while it stays at
 *   its venue, an imported total already covers its hall, and a block is not charged. Its food
 *   order counts the plates.
 */
export function selectSuggestedLines(records, draft, booking) {
  const venue = records.get('venue', draft.venueId);
  const context = { venue, date: draft.date, isMuhurat: selectIsMuhurat(records, draft.date) };
  const slots =
    booking?.openingTotalPaise || booking?.isBlock ? [] : selectBookingSlots(records, draft);
  const components = records.get('package', draft.packageId)?.components ?? [];
  const savedLines =
    booking?.venueId === venue.id ? selectBookingLineItems(records, booking.id) : [];
  const order = booking && selectCateringOrder(records, booking.id);
  return combineSuggestedLines(
    slots
      .map((slot) => buildHallLine(slot, context))
      .map((line) => savedLines.find((savedLine) => isSameLine(savedLine, line)) ?? line),
    expandComponents(components, {
      guests: draft.guests,
      plates: order && countBilledPlates(order),
      venue,
    }),
  );
}

/** Returns the draft that edits `booking`. */
export function selectExistingDraft(records, booking) {
  return {
    customer: buildCustomerValues(records.get('customer', booking.customerId)),
    venueId: booking.venueId,
    date: booking.date,
    slotIds: booking.slotIds,
    eventType: booking.eventType,
    guests: booking.guests,
    packageId: booking.packageId ?? null,
    items: selectBookingLineItems(records, booking.id),
    discountPaise: booking.discountPaise || null,
    status: booking.status,
    holdUntil: booking.holdUntil ?? null,
    note: booking.note,
  };
}

/**
 * Returns the draft of a new booking, prefilled from an enquiry, a parent booking or the calendar.
 * @param {object} records
 * @param {object} params The form's route parameters.
 * @param {{ defaultVenueId: string, today: string, canConfirm: boolean }} context
 */
export function selectNewDraft(records, params, { defaultVenueId, today, canConfirm }) {
  const parent = records.get('booking', params.parentBookingId);
  const conversion = params.enquiryId ? selectConversionDraft(records, params.enquiryId) : {};
  const pickValue = (field) => params[field] ?? conversion[field] ?? parent?.[field];
  const date = pickValue('date') ?? today;
  const venue = records.get('venue', pickValue('venueId'));
  const draft = {
    customer: buildCustomerValues(records.get('customer', pickValue('customerId'))),
    venueId: venue?.id ?? defaultVenueId,
    date,
    slotIds: (params.slotIds ?? conversion.slotIds ?? []).filter((id) => records.get('slot', id)),
    eventType: conversion.eventType || (parent ? EVENT_TYPES.reception : EVENT_TYPES.wedding),
    guests: pickValue('guests') ?? null,
    packageId: conversion.packageId ?? null,
    discountPaise: conversion.discountPaise || null,
    status: parent?.status === 'confirmed' && canConfirm ? 'confirmed' : 'tentative',
    holdUntil: getDefaultHoldUntil(date, today),
    note: conversion.note ?? '',
  };
  // A quotation already lists what was agreed of its package and slots, even if that is no rent.
  const isHallQuoted = !params.slotIds && conversion.slotIds?.length > 0;
  const suggestedLines = isHallQuoted
    ? []
    : selectSuggestedLines(records, { ...draft, packageId: null });
  return { ...draft, items: applySuggestedLines(conversion.items ?? [], [], suggestedLines) };
}

/**
 * Calculates what a draft costs together with the other functions of its wedding.
 * @param {object} records
 * @param {object} draft
 * @param {{ booking?: object, parent?: object }} related The saved booking, and its parent.
 * @returns {{ grossPaise: number, totalPaise: number, functionCount: number, chargesGst: boolean }}
 */
export function selectDraftTotals(records, draft, { booking, parent }) {
  const savedFunction = booking ?? parent;
  const functions = (savedFunction ? selectFunctions(records, savedFunction) : []).filter(isLive);
  const otherFunctions = functions.filter(({ id }) => id !== booking?.id);
  const lines = [
    ...otherFunctions.flatMap(({ id }) => selectBookingLineItems(records, id)),
    ...draft.items,
  ];
  const venue = records.get('venue', parent?.venueId) ?? records.get('venue', draft.venueId);
  const treatment = getTaxTreatment(venue, draft.customer.stateCode ? draft.customer : undefined);
  const discountPaise = (parent ?? draft).discountPaise || 0;
  return {
    grossPaise: sumPaise(lines.map(calculateGrossPaise)),
    totalPaise:
      calculateOpeningPaise({ functions }) +
      calculateGrandTotal({ lines, discountPaise, ...treatment }),
    functionCount: otherFunctions.length + 1,
    chargesGst: treatment.chargesGst,
  };
}
