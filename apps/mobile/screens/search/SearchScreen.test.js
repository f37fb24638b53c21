import { screen } from '@testing-library/react-native';

import { buildHall } from '../../test/hall';
import { renderApp } from '../../test/renderApp';

test.each([
  ['accountant', 'Type part of a name, a mobile number or an invoice number.'],
  ['frontdesk', 'Type part of a name or a mobile number.'],
  ['staff', 'Type part of a name.'],
])('prompts the role %s only for what it can find', async (role, expected) => {
  await renderApp({ records: buildHall().records, role, route: 'Search' });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
