import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

test('shows the answer of the question that was pressed', async () => {
  await renderApp({ route: 'Help', role: 'staff' });

  await press('What if there is no signal?');

  expect(screen.getByText(/^Keep working/)).toBeOnTheScreen();
});

test('closes an answer when another opens', async () => {
  await renderApp({ route: 'Help' });
  await press('What if there is no signal?');

  await press('Is a date free?');

  expect(screen.queryByText(/^Keep working/)).toBeNull();
});

test('leaves out the jobs that the role cannot do', async () => {
  await renderApp({ route: 'Help', role: 'frontdesk' });

  expect(screen.getByText('How do I note an enquiry?')).toBeOnTheScreen();
  expect(screen.queryByText('How do I take an advance?')).toBeNull();
});
