import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { getIndianDate, getMonthKey } from '../domain/dates';
import { ENTITIES } from '../domain/limits';
import { getRecordKey } from './changes';
import { createDerivedValues } from './derivedValues';
import { replayChange } from './replay';
import { createTable } from './table';

/**
 * What selectors read. It has a new identity after each change, and always reads the live tables.
 * @typedef {object} Records
 * @property {(entity: string, id?: string | null) => object | undefined} get
 * @property {(entity: string) => object[]} list
 * @property {(entity: string, key: string | Function, value: unknown) => object[]} listBy `key` is
 *   a field, `month`, or a module-level function that returns a record's key or keys.
 * @property {(derivation: import('./derivedValues').Derivation) =>
 *   { values: unknown[], get: (id: string) => unknown }} derive
 * @property {(entity: string, id: string) => object | undefined} getServerRecord
 */

const getIssueMonth = ({ issuedAt }) => getMonthKey(getIndianDate(issuedAt));

const MONTH_KEYS = {
  booking: ({ date }) => getMonthKey(date),
  enquiry: ({ eventDate }) => eventDate && getMonthKey(eventDate),
  payment: ({ paidOn }) => getMonthKey(paidOn),
  invoice: getIssueMonth,
  creditNote: getIssueMonth,
};

/**
 * Creates the view of `serverRecords` with queued mutations replayed on top.
 * @param {ReturnType<import('./serverRecords').createServerRecords>} serverRecords
 */
export function createRecordView(serverRecords) {
  const tables = Object.fromEntries(
    ENTITIES.map((entity) => [entity, createTable(serverRecords.list(entity))]),
  );
  const derivedValues = new Map();
  /** The records that the queue changes, as `{ entity, id, record }` by record key. */
  let overlay = new Map();

  /** @type {Records} */
  let records = {
    get: (entity, id) => tables[entity].get(id),
    list: (entity) => tables[entity].list(),
    listBy: (entity, key, value) =>
      tables[entity].listBy(key === 'month' ? MONTH_KEYS[entity] : key, value),
    getServerRecord: serverRecords.get,
    derive(derivation) {
      if (!derivedValues.has(derivation)) {
        derivedValues.set(derivation, createDerivedValues(derivation));
      }
      return derivedValues.get(derivation).read(records);
    },
  };

  function getCurrentRecord(reference) {
    const replayed = overlay.get(getRecordKey(reference));
    return replayed ? replayed.record : serverRecords.get(reference.entity, reference.id);
  }

  function replayEntry(entry) {
    entry.mutation.changes.forEach(({ entity, id }, changeIndex) => {
      const record = replayChange(getCurrentRecord({ entity, id }), changeIndex, entry);
      overlay.set(getRecordKey({ entity, id }), { entity, id, record });
    });
  }

  /** Brings the tables, indexes and derived values up to date for the referenced records. */
  function updateTables(references) {
    const differencesByKey = new Map();
    for (const { entity, id } of references) {
      const previous = tables[entity].get(id);
      const next = getCurrentRecord({ entity, id });
      if (!isEqual(previous, next)) {
        differencesByKey.set(getRecordKey({ entity, id }), { entity, id, previous, next });
      }
    }
    if (differencesByKey.size === 0) return;
    const differencesByEntity = groupBy([...differencesByKey.values()], 'entity');
    for (const [entity, differences] of Object.entries(differencesByEntity)) {
      tables[entity].write(differences);
      derivedValues.forEach((values) => values.invalidate(entity, differences));
    }
    records = { ...records };
  }

  return {
    getRecords: () => records,

    /** Replays one more entry on top of the others. */
    appendEntry(entry) {
      replayEntry(entry);
      updateTables(entry.mutation.changes);
    },

    /** Replays the whole queue, after it or the server records in `pulledReferences` changed. */
    rebase(entries, pulledReferences = []) {
      const previousOverlay = overlay;
      overlay = new Map();
      entries.forEach(replayEntry);
      updateTables([...pulledReferences, ...previousOverlay.values(), ...overlay.values()]);
    },
  };
}
