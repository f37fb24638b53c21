import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../lib/api/errors';
import { createTestStore, startStore } from '../test/createTestStore';
import { buildEnquiry } from '../test/factories';
import { createFakeDeviceServices } from '../test/fakeDeviceServices';
import { buildHall } from '../test/hall';
import { press, renderApp, renderStore } from '../test/renderApp';

const hall = buildHall();
const booking = hall.buildBooking({ note: 'Stage on the left' });
const records = { ...hall.records, booking: [booking] };
const reminder = {
  kind: 'hold_expiring',
  recordId: booking.id,
  customerName: 'Asha',
  dueOn: '2026-12-02',
};

test.each([
  ['owner', ['Home', 'Calendar', 'Enquiries', 'Payments', 'More']],
  ['frontdesk', ['Home', 'Calendar', 'Enquiries', 'More']],
  ['staff', ['Home', 'Calendar', 'More']],
])('shows the %s only the tabs of that role', async (role, expectedTabs) => {
  await renderApp({ route: 'More', role, records });

  const actualTabs = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

  expect(actualTabs).toEqual(expectedTabs);
});

test('shows the not-permitted state for a route outside the role', async () => {
  await renderApp({ route: 'Team', role: 'manager', records });

  expect(screen.getByText('This is not part of your role')).toBeOnTheScreen();
});

test('opens the record of a link', async () => {
  await renderApp({ records, launchUrl: `toran://booking-detail?bookingId=${booking.id}` });

  expect(await screen.findByText(booking.note)).toBeOnTheScreen();
});

test.each(['date=x', 'date=2026-13-40', 'monthKey=x'])('ignores %s in a link', async (query) => {
  await renderApp({ records, launchUrl: `toran://calendar?${query}` });

  expect(await screen.findByRole('button', { name: /, Today$/ })).toBeOnTheScreen();
});

test('opens Home from a sign-in link when already signed in', async () => {
  await renderApp({ records, launchUrl: 'toran://sign-in?token=used' });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('shows the not-found state for a link without its record', async () => {
  await renderApp({ records, launchUrl: 'toran://invoice' });

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('goes back to Home from a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function DateTimePicker() {
    throw new Error('picker failed');
  }
  await renderApp({ records, launchUrl: 'toran://booking-form', services: { DateTimePicker } });
  await press(/^Date, /);
  await screen.findByText('Everything that you saved is safe.');

  await press('Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('reminders', () => {
  test('open their record when the app is launched by a tap', async () => {
    const services = createFakeDeviceServices();
    services.pushGateway.onMessage.mockImplementation((handler) =>
      handler({ reminder, wasTapped: true }),
    );

    await renderApp({ records, services });

    expect(await screen.findByText(booking.note)).toBeOnTheScreen();
  });

  test('appear in a snackbar while the app is open', async () => {
    const { services } = await renderApp({ route: 'More', records });
    const [[handler]] = services.pushGateway.onMessage.mock.calls;

    handler({ reminder, wasTapped: false });

    expect(services.snackbar.show).toHaveBeenCalledWith(
      'The hold for Asha ends on 2 Dec.',
      expect.objectContaining({ actionLabel: 'View' }),
    );
  });

  test('open their record from the snackbar', async () => {
    const { services } = await renderApp({ route: 'More', records });
    const [[handler]] = services.pushGateway.onMessage.mock.calls;
    handler({ reminder, wasTapped: false });
    const [, { onAction }] = services.snackbar.show.mock.lastCall;

    await act(async () => onAction());

    expect(await screen.findByText(booking.note)).toBeOnTheScreen();
  });

  test('open the enquiry of a follow-up', async () => {
    const enquiry = buildEnquiry({
      venueId: booking.venueId,
      customerId: booking.customerId,
      note: 'Wants the lawn',
    });
    const { services } = await renderApp({ records: { ...records, enquiry: [enquiry] } });
    const [[handler]] = services.pushGateway.onMessage.mock.calls;
    const followUp = { ...reminder, kind: 'follow_up_due', recordId: enquiry.id };

    await act(async () => handler({ reminder: followUp, wasTapped: true }));

    expect(await screen.findByText(enquiry.note)).toBeOnTheScreen();
  });

  test('register again with the same token on the launch after a failure', async () => {
    const { store, services } = await createTestStore({
      records,
      services: createFakeDeviceServices(),
    });
    const { register } = services.pushGateway;
    register.mockRejectedValueOnce(new AppError('offline', 'no connection'));
    await renderStore(store, { route: 'More' });
    screen.unmount();

    await renderStore((await startStore(services)).store, { route: 'More' });

    await waitFor(() => expect(register).toHaveBeenCalledTimes(2));
    expect(register.mock.calls[1]).toEqual(register.mock.calls[0]);
  });

  test('are cleared at sign-out', async () => {
    const { actions, services } = await renderApp({ route: 'More', records });

    await act(() => actions.signOut());

    expect(services.pushGateway.clear).toHaveBeenCalledTimes(1);
  });
});
