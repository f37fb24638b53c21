import { addDays, getToday } from '../../lib/domain/dates';
import { buildUpdate } from '../../lib/sync/changes';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { storeMutations } from '../support/syncFaults';

test('rejected move of several functions', async ({ app, capture }) => {
  const hall = buildHall();
  const getDate = (dayCount) => addDays(getToday(), dayCount);
  const wedding = hall.buildBooking({ date: getDate(20) });
  const reception = hall.buildBooking({
    date: getDate(21),
    eventType: 'Reception',
    parentBookingId: wedding.id,
  });
  const otherBooking = hall.buildBooking({ date: getDate(31), eventType: 'Birthday' });
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [wedding, reception, otherBooking],
  });
  await app.signIn(owner);
  await storeMutations(app, owner, [
    [
      buildUpdate('booking', wedding, { date: getDate(30) }),
      buildUpdate('booking', reception, { date: getDate(31) }),
    ],
  ]);
  await app.open('SyncChanges');
  await app.press('Resolve');
  await expect(app.getText('Saving also moves')).toBeVisible();
  await capture('booking-resolve-move');
});
