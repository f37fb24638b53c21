import WebSocket from 'ws';
import { writeSession } from '../store/sessionStorage';
import { addMember, createOwner } from './accounts';
import { startStore } from './createTestStore';
import { createFakeServices } from './fakeServices';
import { START_TIMEOUT_MS, startGoServer } from './goServer';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from './changes';
import { buildHall } from './hall';
import { waitForState } from './waitForState';

let server;
beforeAll(async () => {
  server = await startGoServer({ DEMO_DATA: 'false' });
}, START_TIMEOUT_MS);
afterAll(() => server?.stop());

async function startConnectedPhone({ session }) {
  const { serverUrl, httpAdapter } = server;
  const services = createFakeServices({ serverUrl, httpAdapter, WebSocket });
  await writeSession(services, session);
  const phone = await startStore(services);
  await phone.actions.syncNow();
  return phone;
}

async function saveAndSync({ actions }, changes) {
  await actions.saveMutation(changes);
  await actions.syncNow();
}

it(
  'gets back from the phones, unattended, what a restore lost',
  async () => {
    const hall = buildHall();
    const booking = hall.buildBooking();
    const owner = await createOwner(server, hall.changes);
    const accountant = await addMember(server, owner, {
      role: 'accountant',
      venueIds: [hall.venue.id],
    });
    const restoreBackup = await server.createBackup();
    const phones = [await startConnectedPhone(owner), await startConnectedPhone(accountant)];
    await saveAndSync(phones[0], [buildCreateOf('booking', booking)]);
    await saveAndSync(phones[1], [buildPaymentCreate(booking)]);
    await saveAndSync(phones[0], [buildRawUpdate('booking', booking, { guests: 450 })]);
    // No phone will send this change again, so its disappearance shows that a phone has reset.
    await owner.save([buildRawUpdate('customer', hall.customer, { name: 'Lost in the restore' })]);
    await Promise.all(phones.map(({ actions }) => actions.syncNow()));

    await restoreBackup();
    const isRecovered = ({ queue, records }) =>
      queue.length === 0 &&
      records.get('customer', hall.customer.id).name === hall.customer.name &&
      records.list('payment').length > 0;
    await Promise.all(phones.map(({ store }) => waitForState(store, isRecovered)));

    expect(await owner.list('booking')).toMatchObject([{ id: booking.id, guests: 450 }]);
    expect(await owner.list('payment')).toMatchObject([{ amountPaise: 50_000_00 }]);
  },
  START_TIMEOUT_MS,
);
