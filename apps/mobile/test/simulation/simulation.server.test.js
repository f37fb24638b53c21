import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { listDates } from '../../lib/domain/dates';
import { countNights } from '../../lib/domain/rooms';
import { START_TIMEOUT_MS, startGoServer } from '../goServer';
import { runSimulation } from './runSimulation';
import { FAULT_PERCENTS } from './simulatedPhone';

const DEFAULT_SEED_COUNT = 5;
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? DEFAULT_SEED_COUNT);
const SEEDS = range(FIRST_SEED, FIRST_SEED + SEED_COUNT);

/** Any other code, such as `duplicate_record`, means that a phone got in its own way. */
const LEGITIMATE_REJECTION_CODES = [
  'forbidden',
  'slot_conflict',
  'room_conflict',
  'booking_cancelled',
  'invalid_transition',
  'record_in_use',
];

const ENTITIES_UNDER_TEST = ['booking', 'invoice', 'payment', 'roomAssignment'];
/** A seed takes about a second on an idle machine, and far longer beside the other suites. */
const SEED_TIMEOUT_MS = 300_000;

const injectedFaults = new Set();
const storedEntities = new Set();
let server;
beforeAll(async () => {
  server = await startGoServer({ DEMO_DATA: 'false' });
}, START_TIMEOUT_MS);
afterAll(() => server?.stop());

const listDuplicates = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

describe.each(SEEDS)('seed %i', (seed) => {
  let result;
  /** The owner's phone is the first, and sees every record. */
  const listAll = (entity) => [...result.phones[0].serverRecords[entity].values()];
  beforeAll(async () => {
    result = await runSimulation(server, seed);
    result.injectedFaults.forEach((name) => injectedFaults.add(name));
    ENTITIES_UNDER_TEST.filter((entity) => listAll(entity).length > 0).forEach((entity) =>
      storedEntities.add(entity),
    );
  }, SEED_TIMEOUT_MS);
  afterAll(() => {
    result = undefined;
  });

  it('drains every queue', () => {
    expect(result.phones.flatMap(({ queue }) => queue)).toEqual([]);
  });

  it("leaves each phone, in memory and on disk, equal to the server's view for its member", () => {
    for (const { memoryRecords, storedRecords, serverRecords } of result.phones) {
      expect(memoryRecords).toEqual(serverRecords);
      expect(storedRecords).toEqual(serverRecords);
    }
  });

  it('applies each saved mutation or shows it as refused', async () => {
    const { savedMutations, refusedMutationIds } = result.journal;
    const rows = await server.runQuery('SELECT id FROM applied_mutations WHERE account_id = $1', [
      result.accountId,
    ]);
    const settledIds = new Set([...refusedMutationIds, ...rows.map(({ id }) => id)]);

    expect(savedMutations.length).toBeGreaterThan(0);
    expect(savedMutations.filter(({ id }) => !settledIds.has(id))).toEqual([]);
  });

  it('refuses only for a reason that a user can act on', () => {
    expect(
      result.journal.rejections.filter(({ code }) => !LEGITIMATE_REJECTION_CODES.includes(code)),
    ).toEqual([]);
  });

  it('holds no slot and no room night twice', () => {
    const slotKeys = listAll('booking')
      .filter(({ status }) => status !== 'cancelled')
      .flatMap(({ date, slotIds }) => slotIds.map((slotId) => `${slotId}/${date}`));
    const nightKeys = listAll('roomAssignment').flatMap((stay) =>
      listDates(stay.checkIn, countNights(stay)).map((date) => `${stay.roomId}/${date}`),
    );

    expect(listDuplicates([...slotKeys, ...nightKeys])).toEqual([]);
  });

  it('has each payment that no user discarded, once and for its amount', () => {
    const { savedMutations, discardedRecordIds } = result.journal;
    const toAmounts = (payments) =>
      payments
        .filter(({ id }) => !discardedRecordIds.has(id))
        .map(({ id, amountPaise }) => `${id}: ${amountPaise}`)
        .sort();
    const savedPayments = savedMutations
      .flatMap(({ changes }) => changes)
      .filter(({ entity }) => entity === 'payment')
      .map(({ id, fields }) => ({ id, ...fields }));

    expect(toAmounts(listAll('payment'))).toEqual(toAmounts(savedPayments));
  });

  it('numbers receipts and invoices with no gap', () => {
    const numbers = [
      ...listAll('payment').map(({ receiptNo }) => receiptNo),
      ...listAll('invoice').map(({ number }) => number),
    ].sort();
    const expected = Object.entries(groupBy(numbers, (number) => number.slice(0, -4))).flatMap(
      ([series, { length }]) =>
        range(1, length + 1).map((sequence) => series + String(sequence).padStart(4, '0')),
    );

    expect(numbers).toEqual(expected);
  });
});

// A single seed, as when one is repeated, need not meet every case.
if (SEED_COUNT >= DEFAULT_SEED_COUNT) {
  describe('all seeds together', () => {
    it('inject every kind of fault', () => {
      expect(injectedFaults).toEqual(new Set([...Object.keys(FAULT_PERCENTS), 'interruptedWrite']));
    });

    it('store records of every entity that the invariants concern', () => {
      expect(storedEntities).toEqual(new Set(ENTITIES_UNDER_TEST));
    });
  });
}
