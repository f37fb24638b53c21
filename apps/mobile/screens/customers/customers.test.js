import { screen } from '@testing-library/react-native';

import { buildHall } from '../../test/hall';
import { fill, press, renderApp } from '../../test/renderApp';

const { records, customer } = buildHall();

test("opens a new customer's page", async () => {
  await renderApp({ records, route: 'CustomerForm' });

  await fill('Name', 'Zaveri family');
  await fill('Mobile number', '9000000055');
  await press('Save');

  expect(screen.getByText('No bookings or enquiries yet')).toBeOnTheScreen();
});

test('names the customer who has the same number', async () => {
  await renderApp({ records, route: 'CustomerForm' });

  await fill('Mobile number', customer.phone);

  expect(screen.getByText('Anil Kulkarni has this number too.')).toBeOnTheScreen();
});

test("does not let an accountant change a customer's number", async () => {
  await renderApp({
    records,
    role: 'accountant',
    route: 'CustomerForm',
    params: { customerId: customer.id },
  });

  expect(screen.queryByLabelText('Mobile number')).toBeNull();
});

test('does not let an accountant add a customer', async () => {
  await renderApp({ records, role: 'accountant', route: 'CustomerForm' });

  expect(screen.getByText('This is not part of your role')).toBeOnTheScreen();
});
