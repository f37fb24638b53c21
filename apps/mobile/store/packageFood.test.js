import { randomUUID } from 'node:crypto';

import { applySuggestedLines } from '../lib/domain/suggestedLines';
import { applyChanges, buildLineItem, buildPackage, buildRecords } from '../test/factories';
import { buildHall } from '../test/hall';
import { buildEditedBookingChanges } from './bookingChanges';
import { selectExistingDraft, selectSuggestedLines } from './bookingDraft';
import {
  buildCateringChanges,
  buildAcknowledgementChanges,
  buildFoodLineRemoval,
  selectCateringOrder,
  selectDuplicateFoodLines,
} from './catering';

const hall = buildHall();
const { id: bookingId, ...bookingFields } = hall.buildBooking({ guests: 300 });
const dinner = { kind: 'food', description: 'Dinner', qty: 1, unitPaise: 800_00, gstRatePct: 5 };
const dinnerPackage = buildPackage({
  venueId: hall.venue.id,
  components: [{ ...dinner, perGuest: true }],
});

const buildBookedRecords = () =>
  buildRecords({
    ...hall.records,
    package: [dinnerPackage],
    booking: [{ ...bookingFields, id: bookingId }],
  });

/** Saves `values` as the booking form does. */
function editBooking(records, values) {
  const booking = records.get('booking', bookingId);
  const initialDraft = selectExistingDraft(records, booking);
  const draft = { ...initialDraft, ...values };
  const items = applySuggestedLines(
    initialDraft.items,
    selectSuggestedLines(records, initialDraft, booking),
    selectSuggestedLines(records, draft, booking),
  );
  const context = { bookingId, initialDraft, createId: randomUUID };
  return applyChanges(records, buildEditedBookingChanges(records, { ...draft, items }, context));
}

function saveOrder(records, values) {
  const target = {
    booking: records.get('booking', bookingId),
    order: selectCateringOrder(records, bookingId),
  };
  const fields = { plates: 320, vegPlates: 320, plateRatePaise: null, ...values };
  return applyChanges(records, buildCateringChanges(records, target, fields));
}

const choosePackage = (records) => editBooking(records, { packageId: dinnerPackage.id });

it('charges food once when the order comes before the package', () => {
  const records = choosePackage(saveOrder(buildBookedRecords(), { plateRatePaise: 900_00 }));

  expect(records.list('lineItem')).toMatchObject([{ qty: 320, unitPaise: 900_00 }]);
});

it("bills a package's food for the guarantee of an earlier order with no rate", () => {
  const records = choosePackage(saveOrder(buildBookedRecords(), { guaranteedPlates: 280 }));

  expect(records.list('lineItem')).toMatchObject([{ qty: 280, unitPaise: 800_00 }]);
});

it('keeps the guaranteed plates on the bill when the guest count drops', () => {
  const guaranteed = saveOrder(choosePackage(buildBookedRecords()), { guaranteedPlates: 300 });

  const records = editBooking(guaranteed, { guests: 250 });

  expect(records.list('lineItem')).toMatchObject([{ qty: 300, unitPaise: 800_00 }]);
});

describe("an order's line beside other food", () => {
  const getBooking = (records) => records.get('booking', bookingId);
  const selectLines = (records) => selectDuplicateFoodLines(records, getBooking(records));

  /** Applies to a booking with the package an order that was priced without seeing it. */
  function mergeConcurrentEdits() {
    const records = buildBookedRecords();
    const values = { plates: 320, vegPlates: 320, plateRatePaise: 900_00 };
    const changes = buildCateringChanges(records, { booking: getBooking(records) }, values);
    return applyChanges(choosePackage(records), changes);
  }

  it('is a duplicate when two phones added them concurrently', () => {
    expect(selectLines(mergeConcurrentEdits())).toMatchObject([
      { description: 'Catering' },
      { description: 'Dinner' },
    ]);
  });

  it('is no duplicate once it is acknowledged', () => {
    const records = mergeConcurrentEdits();

    const changes = buildAcknowledgementChanges(records, getBooking(records));

    expect(selectLines(applyChanges(records, changes))).toEqual([]);
  });

  it('is no duplicate of a lump sum that is in no package', () => {
    const cake = buildLineItem({ bookingId, kind: 'food', description: 'Cake' });
    const records = buildRecords({
      ...hall.records,
      booking: [{ ...bookingFields, id: bookingId }],
      lineItem: [cake],
    });

    expect(selectLines(saveOrder(records, { plateRatePaise: 900_00 }))).toEqual([]);
  });

  it("passes the order's plates to the package's food when it is removed", () => {
    const records = mergeConcurrentEdits();

    const changes = buildFoodLineRemoval(records, getBooking(records), selectLines(records)[0]);

    expect(applyChanges(records, changes).list('lineItem')).toMatchObject([
      { description: 'Dinner', qty: 320 },
    ]);
  });
});
