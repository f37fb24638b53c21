import { ENTITIES } from '../../lib/domain/limits';
import { addMember, createOwner } from '../accounts';
import { buildRawUpdate } from '../changes';
import { buildHall } from '../hall';
import { createRandom } from './random';
import { startSimulatedPhone } from './simulatedPhone';
import { USER_ACTIONS, handleRejection, syncPhone } from './userActions';

const MEMBER_ROLES = ['manager', 'manager', 'accountant', 'frontdesk'];
const STEP_COUNT = 100;
const PERMISSION_CHANGE_INTERVAL = 30;
const MAX_SETTLING_ROUND_COUNT = 100;

const listRecords = (records) =>
  Object.fromEntries(
    ENTITIES.map((entity) => [
      entity,
      new Map(records.list(entity).map((record) => [record.id, record])),
    ]),
  );

async function createTeam(server, seed) {
  const halls = [
    buildHall({ name: 'Hall', invoicePrefix: 'HALL' }),
    buildHall({ name: 'Lawn', invoicePrefix: 'LAWN' }),
  ];
  const venueIds = halls.map(({ venue }) => venue.id);
  const owner = await createOwner(
    server,
    halls.flatMap(({ changes }) => changes),
  );
  const members = [];
  for (const role of MEMBER_ROLES) members.push(await addMember(server, owner, { role, venueIds }));
  const phones = await Promise.all(
    [owner, ...members].map(({ session }, index) =>
      startSimulatedPhone(server, session, `${seed}/${index}`),
    ),
  );
  return { halls, venueIds, owner, members, phones };
}

/**
 * Lets five phones work under faults, stops the faults, and lets the users deal with every refusal.
 * `seed` fixes the actions and the faults; only the order of simultaneous syncs can differ.
 */
export async function runSimulation(server, seed) {
  const random = createRandom(seed);
  const { halls, venueIds, owner, members, phones } = await createTeam(server, seed);
  const journal = {
    savedMutations: [],
    rejections: [],
    refusedMutationIds: new Set(),
    discardedRecordIds: new Set(),
  };
  const runAction = (phone, action, options) =>
    phone.run((state) =>
      action(state, { random: phone.random, getState: phone.getState, halls, journal }, options),
    );
  const syncAll = () => Promise.all(phones.map((phone) => runAction(phone, syncPhone)));

  function changePermissions() {
    const fields = random.hasChance(50)
      ? { role: random.pickItem([...MEMBER_ROLES, 'staff']) }
      : { venueIds: random.pickItem([venueIds, venueIds.slice(1)]) };
    return owner.save([buildRawUpdate('member', random.pickItem(members), fields)]);
  }

  await syncAll();
  phones.forEach((phone) => phone.setFaults(true));
  for (let step = 0; step < STEP_COUNT; step++) {
    if (step % PERMISSION_CHANGE_INTERVAL === PERMISSION_CHANGE_INTERVAL - 1) {
      await changePermissions();
    } else if (random.hasChance(4)) await syncAll();
    else await runAction(random.pickItem(phones), random.pickItem(USER_ACTIONS));
  }

  for (const phone of phones) {
    phone.setFaults(false);
    for (
      let round = 0;
      round < MAX_SETTLING_ROUND_COUNT && phone.getState().queue.length > 0;
      round++
    ) {
      await runAction(phone, handleRejection, { isFinal: true });
      await runAction(phone, syncPhone);
    }
  }
  await syncAll();

  const results = [];
  for (const phone of phones) {
    const memoryRecords = listRecords(phone.getState().records);
    await phone.restart();
    const newPhone = await startSimulatedPhone(server, phone.session, seed);
    await newPhone.run(syncPhone);
    const { queue, records } = phone.getState();
    results.push({
      queue,
      memoryRecords,
      storedRecords: listRecords(records),
      serverRecords: listRecords(newPhone.getState().records),
    });
  }
  const injectedFaults = new Set(phones.flatMap((phone) => [...phone.injectedFaults]));
  return { journal, injectedFaults, accountId: owner.session.accountId, phones: results };
}
