import {
  applyChanges,
  buildBooking,
  buildLineItem,
  buildRecords,
  buildVenue,
} from '../test/factories';
import {
  buildActualPlatesChanges,
  buildCateringChanges,
  buildCateringRemoval,
  selectCateringOrder,
} from './catering';

const venue = buildVenue();
const booking = buildBooking({ venueId: venue.id, guests: 300 });

function saveOrder(overrides, lineItem = []) {
  const records = buildRecords({ venue: [venue], booking: [booking], lineItem });
  const values = { plates: 320, vegPlates: 320, plateRatePaise: 90000, ...overrides };
  return applyChanges(records, buildCateringChanges(records, { booking }, values));
}

const closeEvent = (records, actualPlates) =>
  applyChanges(records, buildActualPlatesChanges(records, booking.id, actualPlates));

describe('the food line', () => {
  it('bills the plates at the plate rate and 5%', () => {
    expect(saveOrder().list('lineItem')).toMatchObject([
      { kind: 'food', qty: 320, unitPaise: 90000, gstRatePct: 5, hsnSac: '996334' },
    ]);
  });

  it.each([
    [340, 340],
    [280, 300],
  ])('bills %s actual plates as %s with a guarantee of 300', (actualPlates, expected) => {
    const records = closeEvent(saveOrder({ guaranteedPlates: 300 }), actualPlates);

    expect(records.list('lineItem')).toMatchObject([{ qty: expected, unitPaise: 90000 }]);
  });

  it('has the same id on two phones', () => {
    expect(saveOrder().list('lineItem')[0].id).toBe(saveOrder().list('lineItem')[0].id);
  });

  it('is deleted with its order', () => {
    const records = saveOrder();
    const changes = buildCateringRemoval(records, selectCateringOrder(records, booking.id));

    expect(applyChanges(records, changes).list('lineItem')).toEqual([]);
  });
});

describe("a package's food line", () => {
  const buildFoodLine = (qty) => buildLineItem({ bookingId: booking.id, kind: 'food', qty });

  it('takes the plate count and stays the only food charge', () => {
    const line = buildFoodLine(300);

    const records = saveOrder({ plateRatePaise: null }, [line]);

    expect(records.list('lineItem')).toMatchObject([{ id: line.id, qty: 320 }]);
  });

  it('takes the actual plates at closing', () => {
    const records = saveOrder({ plateRatePaise: null }, [buildFoodLine(300)]);

    expect(closeEvent(records, 350).list('lineItem')).toMatchObject([{ qty: 350 }]);
  });

  it('keeps a lump-sum quantity', () => {
    const records = saveOrder({ plateRatePaise: null }, [buildFoodLine(1)]);

    expect(records.list('lineItem')).toMatchObject([{ qty: 1 }]);
  });
});
