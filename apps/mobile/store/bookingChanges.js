import pick from 'lodash/pick';

import { buildEnquiryWonChange } from '../lib/domain/enquiries';
import { buildInstalments } from '../lib/domain/instalments';
import { buildCreate, buildDelete, buildUpdate, mergeChanges } from '../lib/sync/changes';
import { selectDraftTotals } from './bookingDraft';
import { buildCustomerChanges } from './customers';
import { planDependantMove } from './moveDates';

const LINE_FIELDS = ['kind', 'description', 'qty', 'unitPaise', 'gstRatePct', 'hsnSac'];
const BOOKING_FIELDS = ['venueId', 'date', 'slotIds', 'eventType', 'guests', 'packageId', 'note'];

/**
 * Builds the changes that turn `savedLines` into `lines`. A new hall line reuses the record of a
 * removed one, so two phones that both change the slot do not leave two hall charges.
 */
export function buildLineItemChanges(bookingId, savedLines, lines, createId) {
  const removedLines = savedLines.filter(({ id }) => !lines.some((line) => line.id === id));
  const takeRemovedHallLine = () => {
    const index = removedLines.findIndex(({ kind }) => kind === 'hall');
    return index < 0 ? undefined : removedLines.splice(index, 1)[0];
  };
  const writes = lines.map((line) => {
    const fields = pick(line, LINE_FIELDS);
    const savedLine =
      savedLines.find(({ id }) => id === line.id) ??
      (line.kind === 'hall' ? takeRemovedHallLine() : undefined);
    return savedLine
      ? buildUpdate('lineItem', savedLine, fields)
      : buildCreate('lineItem', createId(), { bookingId, ...fields });
  });
  return [...writes, ...removedLines.map(({ id }) => buildDelete('lineItem', id))].filter(Boolean);
}

/** Builds the cancellations of expired `holds`, which the server refuses if one was renewed. */
export function buildHoldReleaseChanges(holds) {
  return holds.map((hold) =>
    buildUpdate('booking', hold, { status: 'cancelled', isHoldRelease: true }),
  );
}

function getBookingFields(draft) {
  return {
    ...pick(draft, BOOKING_FIELDS),
    discountPaise: draft.discountPaise ?? 0,
    holdUntil: draft.status === 'tentative' ? draft.holdUntil : null,
  };
}

/**
 * Builds the one mutation of a new booking: customer, booking, items and the won enquiry.
 * @param {object} records
 * @param {object} draft
 * @param {{ bookingId: string, parentBookingId?: string, enquiryId?: string, today: string, createId: () => string }} context
 */
export function buildNewBookingChanges(records, draft, context) {
  const { bookingId, parentBookingId, enquiryId, today, createId } = context;
  const venue = records.get('venue', draft.venueId);
  const customer = buildCustomerChanges(draft.customer, { venue, createId });
  const { totalPaise } = selectDraftTotals(records, draft, {});
  const plan = parentBookingId ? [] : venue.instalmentPlan;
  return [
    ...customer.changes,
    buildCreate('booking', bookingId, {
      ...getBookingFields(draft),
      customerId: customer.customerId,
      status: draft.status,
      parentBookingId,
      instalments: buildInstalments(plan, { totalPaise, eventDate: draft.date, today }),
    }),
    ...buildLineItemChanges(bookingId, [], draft.items, createId),
    ...(enquiryId ? [buildEnquiryWonChange(enquiryId, bookingId)] : []),
  ];
}

/**
 * Plans the move of a saved booking's rooms and instalments when its draft has another date.
 * @param {object} records
 * @param {{ date: string }} draft
 * @param {{ bookingId: string, initialDraft: object, today: string }} context
 * @returns {{ changes: object[], roomConflicts: object[] }}
 */
export function planDraftMove(records, { date }, { bookingId, initialDraft, today }) {
  const booking = records.get('booking', bookingId);
  if (!booking || date === initialDraft.date) return { changes: [], roomConflicts: [] };
  return planDependantMove(records, { booking, date }, today);
}

/**
 * Builds the changes for what the user edited, so that another phone's edits to other fields stay.
 * @param {object} records
 * @param {object} draft
 * @param {{ bookingId: string, initialDraft: object, today: string, createId: () => string }} context
 */
export function buildEditedBookingChanges(records, draft, context) {
  const { bookingId, initialDraft, createId } = context;
  const venue = records.get('venue', draft.venueId);
  const customer = buildCustomerChanges(draft.customer, { venue, createId });
  const initialBooking = {
    ...getBookingFields(initialDraft),
    id: bookingId,
    customerId: initialDraft.customer.id,
  };
  const editChanges = [
    ...customer.changes,
    buildUpdate('booking', initialBooking, {
      ...getBookingFields(draft),
      customerId: customer.customerId,
    }),
    ...buildLineItemChanges(bookingId, initialDraft.items, draft.items, createId),
  ];
  return mergeChanges(editChanges, planDraftMove(records, draft, context).changes);
}

/** Builds the changes that confirm tentative `functions`. */
export function buildConfirmChanges(functions) {
  return functions.map((booking) =>
    buildUpdate('booking', booking, { status: 'confirmed', holdUntil: null }),
  );
}

/** Builds the changes that cancel `functions`. The server frees their slots and rooms. */
export function buildCancelChanges(functions) {
  return functions.map((booking) => buildUpdate('booking', booking, { status: 'cancelled' }));
}

/** Builds the changes that delete a booking, with its functions when it is a parent. */
export function buildDeleteBookingChanges(records, booking) {
  const children = records.listBy('booking', 'parentBookingId', booking.id);
  return [...children, booking].map(({ id }) => buildDelete('booking', id));
}
