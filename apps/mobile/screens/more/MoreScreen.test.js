import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

test('offers the import to a manager', async () => {
  await renderApp({ route: 'More', role: 'manager' });

  expect(screen.getByRole('button', { name: 'Import bookings' })).toBeOnTheScreen();
});

test('hides the import from a member with only some of its permissions', async () => {
  await renderApp({ route: 'More', role: 'frontdesk' });

  expect(screen.queryByRole('button', { name: 'Import bookings' })).toBeNull();
});
