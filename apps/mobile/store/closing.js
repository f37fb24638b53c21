import pick from 'lodash/pick';

import { calculateBalance, sortLineItems } from '../lib/domain/balance';
import { buildCreate, buildDelete, buildUpdate } from '../lib/sync/changes';
import { buildActualPlatesChanges, isBilledPerPlate, selectCateringOrder } from './catering';
import { buildPaymentChange } from './payments';

/**
 * @typedef {import('../lib/api/schema').components['schemas']} Schemas
 * @typedef {import('../lib/domain/balance').Bill} Bill
 * @typedef {object} Closing
 * @property {{ bookingId: string, actualPlates: number | null }[]} meals
 * @property {Partial<Schemas['LineItem']>[]} extras Without an `id` when new.
 * @property {'return' | 'apply' | 'keep'} depositAction `apply` returns what is not applied.
 * @property {number | null} appliedPaise
 * @property {Schemas['Payment']['mode']} mode How the deposit is returned.
 */

const ITEM_FIELDS = ['kind', 'description', 'qty', 'unitPaise', 'gstRatePct', 'hsnSac'];

/**
 * Lists the functions whose plates are counted: those with a food order, and those whose food is
 * priced for each guest.
 * @param {object} records
 * @param {Bill} bill
 * @returns {{ booking: Schemas['Booking'], order?: Schemas['CateringOrder'] }[]}
 */
export function selectMeals(records, { functions }) {
  return functions
    .map((booking) => ({ booking, order: selectCateringOrder(records, booking.id) }))
    .filter(({ booking, order }) => order || isBilledPerPlate(records, booking));
}

/**
 * Lists a bill's add-on lines, which closing lets the user change.
 * @param {Bill} bill
 * @returns {Schemas['LineItem'][]}
 */
export function listExtras({ lineItems }) {
  return sortLineItems(lineItems.filter(({ kind }) => kind === 'addon'));
}

/**
 * Builds the changes that bill the plates served and the extras. New extras go on the main function.
 * @param {object} records
 * @param {{ bill: Bill, loadedExtras: Schemas['LineItem'][] }} context `loadedExtras` is what the
 *   form started with, so that a line added meanwhile on another phone is not deleted.
 * @param {Closing} closing
 * @param {() => string} createId
 * @returns {Schemas['Change'][]}
 */
export function buildChargeChanges(records, { bill, loadedExtras }, { meals, extras }, createId) {
  const { id: bookingId } = bill.functions.includes(bill.booking)
    ? bill.booking
    : bill.functions[0];
  const updateExtra = (loaded) => {
    const extra = extras.find(({ id }) => id === loaded.id);
    return extra
      ? buildUpdate('lineItem', loaded, pick(extra, ITEM_FIELDS))
      : buildDelete('lineItem', loaded.id);
  };
  return [
    ...meals.flatMap((meal) =>
      meal.actualPlates === null
        ? []
        : buildActualPlatesChanges(records, meal.bookingId, meal.actualPlates),
    ),
    ...loadedExtras.map(updateExtra),
    ...extras
      .filter(({ id }) => !id)
      .map((extra) =>
        buildCreate('lineItem', createId(), { bookingId, ...pick(extra, ITEM_FIELDS) }),
      ),
  ].filter(Boolean);
}

/**
 * Builds the changes that apply and return the deposit held.
 * @param {Bill} bill
 * @param {Closing} closing
 * @param {{ today: string, createId: () => string }} context
 * @returns {Schemas['Change'][]}
 */
export function buildDepositChanges(
  bill,
  { depositAction, appliedPaise, mode },
  { today, createId },
) {
  if (depositAction === 'keep') return [];
  const billedPaise = depositAction === 'apply' ? (appliedPaise ?? 0) : 0;
  return [
    { kind: 'deposit_applied', amountPaise: billedPaise },
    { kind: 'deposit_refund', amountPaise: calculateBalance(bill).depositHeldPaise - billedPaise },
  ]
    .filter(({ amountPaise }) => amountPaise > 0)
    .map((fields) =>
      buildPaymentChange(createId(), {
        ...fields,
        bookingId: bill.booking.id,
        mode,
        paidOn: today,
      }),
    );
}

function previewRecords(recordList, entity, changes) {
  const recordsById = new Map(recordList.map((record) => [record.id, record]));
  changes.forEach(({ entity: changedEntity, id, operation, fields }, index) => {
    if (changedEntity !== entity) return;
    // A new line is billed after the existing ones, in the order of the changes.
    const record = recordsById.get(id) ?? {
      id,
      creationOrder: Number.MAX_SAFE_INTEGER - changes.length + index,
    };
    if (operation === 'delete') recordsById.delete(id);
    else recordsById.set(id, { ...record, ...fields });
  });
  return [...recordsById.values()];
}

/**
 * Returns the bill as it will be once `changes` are saved.
 * @param {Bill} bill
 * @param {Schemas['Change'][]} changes
 * @returns {Bill}
 */
export function previewBill(bill, changes) {
  return {
    ...bill,
    lineItems: previewRecords(bill.lineItems, 'lineItem', changes),
    payments: previewRecords(bill.payments, 'payment', changes),
  };
}
