import { screen } from '@testing-library/react-native';

import { buildLineItem, buildMenuItem } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, press, renderApp } from '../../test/renderApp';

const hall = buildHall();
const booking = hall.buildBooking();

function renderOrder({ lineItem = [], role } = {}) {
  const menuItem = [buildMenuItem({ venueId: hall.venue.id })];
  return renderApp({
    role,
    records: { ...hall.records, menuItem, booking: [booking], lineItem },
    route: 'CateringOrder',
    params: { bookingId: booking.id },
  });
}

async function chooseDish() {
  await press('Choose dishes');
  await press('Paneer tikka', 'checkbox');
  await press('Done');
}

test('refuses more veg plates than plates', async () => {
  await renderOrder();

  await fill('Veg plates', '320');
  await press('Save order');

  expect(screen.getByText('Veg plates cannot be more than the plates expected')).toBeTruthy();
});

test('keeps a typed plate rate when the dishes change', async () => {
  const { store } = await renderOrder();

  await fill('Rate per plate', '850');
  await chooseDish();
  await press('Save order');

  expect(store.getState().records.list('lineItem')).toMatchObject([
    { qty: 300, unitPaise: 850_00 },
  ]);
});

test('adds no second charge when the booking already has food', async () => {
  const buffet = buildLineItem({ bookingId: booking.id, kind: 'food', qty: 300 });
  const { store } = await renderOrder({ lineItem: [buffet] });

  await chooseDish();
  await press('Save order');

  const { records } = store.getState();
  expect(records.list('cateringOrder')).toHaveLength(1);
  expect(records.list('lineItem')).toMatchObject([{ id: buffet.id }]);
});

test('bills a food line with another quantity per plate on request', async () => {
  const line = { bookingId: booking.id, kind: 'food', description: 'Buffet', qty: 250 };
  const { store } = await renderOrder({ lineItem: [buildLineItem(line)] });

  await fill('Plates expected', '320');
  await press('Bill “Buffet” per plate', 'switch');
  await press('Save order');

  expect(store.getState().records.list('lineItem')).toMatchObject([{ qty: 320 }]);
});

test('does not let the front desk edit the order of a confirmed booking', async () => {
  await renderOrder({ role: 'frontdesk' });

  expect(screen.getByText('This is not part of your role')).toBeTruthy();
});

test('marks a charge on top of the food on the bill as acknowledged', async () => {
  const buffet = buildLineItem({ bookingId: booking.id, kind: 'food', qty: 300 });
  const { store } = await renderOrder({ lineItem: [buffet] });

  await press('Charge extra per plate', 'switch');
  await fill('Rate per plate', '100');
  await press('Save order');

  expect(store.getState().records.list('lineItem')).toMatchObject([
    { id: buffet.id },
    { description: 'Catering order', unitPaise: 100_00 },
  ]);
});
