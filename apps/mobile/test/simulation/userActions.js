// What the simulated users do. They ignore their permissions and other bookings, so that the server
// has plenty to refuse. Each action receives the phone's state and `{ random, halls, journal }`.
import sortBy from 'lodash/sortBy';
import { addDays } from '../../lib/domain/dates';
import { buildCreate, buildDelete, buildUpdate, mergeChanges } from '../../lib/sync/changes';
import {
  findRejectedChange,
  isResolvable,
  listDependants,
  listDiscardedEntries,
} from '../../lib/sync/rejections';
import { buildCustomer, buildLineItem } from '../factories';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../changes';

const FIRST_DATE = '2040-12-01';
const INVOICE_REFUSAL_CODES = ['forbidden', 'not_found', 'invoice_exists', 'invoice_empty'];

const pickRecord = (records, entity, random) => random.pickItem(sortBy(records.list(entity), 'id'));

function pickSlots({ random, halls }) {
  const { venue, morning, evening } = random.pickItem(halls);
  const slotIds = random.pickItem([[morning.id], [evening.id], [morning.id, evening.id]]);
  return { venueId: venue.id, date: addDays(FIRST_DATE, random.pickInteger(4)), slotIds };
}

function pickStay({ random, halls }) {
  const checkIn = addDays(FIRST_DATE, random.pickInteger(4));
  return {
    roomId: random.pickItem(halls).room.id,
    checkIn,
    checkOut: addDays(checkIn, 1 + random.pickInteger(2)),
  };
}

async function saveChanges({ actions }, { journal, getState }, changes) {
  if (!changes.some(Boolean)) return;
  await actions.saveMutation(changes);
  journal.savedMutations.push(getState().queue.at(-1).mutation);
}

async function createBooking(state, context) {
  const { random, halls } = context;
  const customer = buildCustomer({ id: random.createId() });
  const booking = halls[0].buildBooking({
    id: random.createId(),
    customerId: customer.id,
    status: 'tentative',
    ...pickSlots(context),
  });
  const lineItem = buildLineItem({ id: random.createId(), bookingId: booking.id });
  await saveChanges(state, context, [
    buildCreateOf('customer', customer),
    buildCreateOf('booking', booking),
    buildCreateOf('lineItem', lineItem),
  ]);
}

/** Defines an action that saves one change of a booking that the phone shows. */
function defineBookingAction(buildChange) {
  return async (state, context) => {
    const booking = pickRecord(state.records, 'booking', context.random);
    if (booking) await saveChanges(state, context, [buildChange(booking, context)]);
  };
}

const editBooking = defineBookingAction((booking, { random }) =>
  buildUpdate('booking', booking, { guests: 1 + random.pickInteger(900) }),
);
const moveBooking = defineBookingAction((booking, context) =>
  buildUpdate('booking', booking, pickSlots(context)),
);
const changeStatus = defineBookingAction((booking, { random }) =>
  buildUpdate('booking', booking, { status: random.pickItem(['confirmed', 'cancelled']) }),
);
const deleteBooking = defineBookingAction(({ id }) => buildDelete('booking', id));
const recordPayment = defineBookingAction((booking, { random }) =>
  buildPaymentCreate(booking, {
    id: random.createId(),
    amountPaise: 100 * (1 + random.pickInteger(50_000)),
  }),
);
const assignRoom = defineBookingAction(({ id }, context) =>
  buildCreate('roomAssignment', context.random.createId(), { bookingId: id, ...pickStay(context) }),
);

async function issueInvoice({ records, actions }, { random }) {
  const booking = pickRecord(records, 'booking', random);
  if (!booking) return;
  try {
    await actions.api.invoices.issueInvoice({ id: random.createId(), bookingId: booking.id });
  } catch (error) {
    if (!INVOICE_REFUSAL_CODES.includes(error.code)) throw error;
  }
}

/** Deals with the first rejected mutation. With `isFinal` it picks no other slot, so it converges. */
export async function handleRejection({ queue, actions }, context, { isFinal } = {}) {
  const entry = queue.find(({ rejection }) => rejection);
  if (!entry) return;
  const { id, changes } = entry.mutation;
  const { journal } = context;
  journal.rejections.push(entry.rejection);
  journal.refusedMutationIds.add(id);
  // A resolution may empty a dependant of its edits, but never drops one that records a payment.
  listDependants(queue, (other) => other === entry)
    .filter(({ mutation }) => mutation.changes.every(({ entity }) => entity !== 'payment'))
    .forEach(({ mutation }) => journal.refusedMutationIds.add(mutation.id));

  const change = findRejectedChange(entry);
  if (isResolvable(entry) && !isFinal && context.random.hasChance(60)) {
    const fields = change.entity === 'booking' ? pickSlots(context) : pickStay(context);
    await actions.resolveMutation(
      id,
      mergeChanges(changes, [buildRawUpdate(change.entity, change, fields)]),
    );
  } else if (isResolvable(entry) && change.operation === 'update') {
    await actions.keepOriginal(id);
  } else if (isResolvable(entry) && change.entity === 'booking') {
    await actions.cancelRejectedBooking(id);
  } else {
    for (const { mutation } of listDiscardedEntries(queue, entry)) {
      journal.refusedMutationIds.add(mutation.id);
      mutation.changes.forEach((discarded) => journal.discardedRecordIds.add(discarded.id));
    }
    await actions.discardMutation(id);
  }
}

export const syncPhone = ({ actions }) => actions.syncNow();

/** An action that is listed more often is picked more often. */
export const USER_ACTIONS = [
  ...Array(6).fill(syncPhone),
  ...Array(3).fill(createBooking),
  ...Array(3).fill(recordPayment),
  ...Array(3).fill(handleRejection),
  editBooking,
  moveBooking,
  changeStatus,
  deleteBooking,
  assignRoom,
  assignRoom,
  issueInvoice,
];
