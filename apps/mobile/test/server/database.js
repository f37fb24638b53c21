import { randomUUID } from 'node:crypto';
import { getRecordKey } from '../../lib/sync/changes';

/** Creates one account's data. Its reads have the names of the app's record view. */
export function createDatabase() {
  /** `{ entity, record, version, isDeleted, stamps }` by record key. Rows are never mutated. */
  let rows = new Map();
  const listRows = () => [...rows.values()];
  const findRow = (entity, id) => rows.get(getRecordKey({ entity, id }));

  const database = {
    epoch: randomUUID(),
    version: 0,
    appliedMutationIds: new Set(),
    listRows,
    findRow,
    get: (entity, id) => (findRow(entity, id)?.isDeleted ? undefined : findRow(entity, id)?.record),
    list: (entity) =>
      listRows()
        .filter((row) => row.entity === entity && !row.isDeleted)
        .map(({ record }) => record),
    listBy: (entity, field, value) =>
      database.list(entity).filter((record) => record[field] === value),

    put(entity, record, rowFields) {
      const { stamps = {} } = findRow(entity, record.id) ?? {};
      const row = {
        entity,
        record,
        version: database.version,
        isDeleted: false,
        stamps,
        ...rowFields,
      };
      rows.set(getRecordKey({ entity, id: record.id }), row);
    },
    remove: (entity, record) => database.put(entity, record, { isDeleted: true }),

    /** Returns a function that puts the current data back. */
    takeSnapshot() {
      const savedRows = new Map(rows);
      const { version } = database;
      const appliedMutationIds = new Set(database.appliedMutationIds);
      return () => {
        rows = savedRows;
        Object.assign(database, { version, appliedMutationIds });
      };
    },

    /** Runs `write` under a new version, and undoes it if it throws. */
    runTransaction(write) {
      const restore = database.takeSnapshot();
      database.version += 1;
      try {
        return write();
      } catch (error) {
        restore();
        throw error;
      }
    },
  };
  return database;
}
