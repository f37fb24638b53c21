import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { ENTITIES } from '../../lib/domain/limits';
import { applyChange } from '../../lib/sync/replay';
import { Failure, ensure } from './failures';
import { RULES } from './rules';
import { validateFields } from './validation';

const REFERENCED_ENTITIES = ['venue', 'customer', 'booking', 'room', 'enquiry'];
const DERIVED_ID_ENTITIES = ['quotation', 'cateringOrder'];

/** Runs `step`, and names the change's record in a failure. */
function runForRecord({ id }, step) {
  try {
    step();
  } catch (error) {
    if (error instanceof Failure) error.body.recordId = id;
    throw error;
  }
}

function checkReferences(database, fields) {
  for (const entity of REFERENCED_ENTITIES) {
    const id = fields[`${entity}Id`];
    ensure(!id || database.findRow(entity, id), 'not_found', `${entity} ${id} does not exist`);
  }
}

function writeChange(context, change, mutation) {
  const { database, actor } = context;
  const { entity, id, operation, fields = {} } = change;
  validateFields(change);
  const row = database.findRow(entity, id);
  const isUpsert =
    operation === 'create' && (DERIVED_ID_ENTITIES.includes(entity) || fields.sourceId);
  ensure(row || operation === 'create', 'not_found', `${entity} ${id} does not exist`);
  if (row?.isDeleted && !isUpsert) return;
  ensure(!row || operation !== 'create' || isUpsert, 'duplicate_record', `${entity} ${id} exists`);
  actor.requireWrite(entity, { id, ...row?.record, ...fields });
  checkReferences(database, fields);

  if (operation === 'delete') {
    RULES[entity]?.remove?.(context, row.record);
    database.remove(entity, row.record);
    return;
  }
  const stampMs = Date.parse(mutation.updatedAt);
  const winningFields = pickBy(
    fields,
    (_, field) => field === 'status' || !(row?.stamps[field] > stampMs),
  );
  const record = applyChange(
    row?.record,
    { ...change, fields: winningFields },
    mutation.changes.indexOf(change),
    mutation,
  );
  RULES[entity]?.apply?.(context, record, row?.record, fields);
  database.put(entity, record, {
    stamps: { ...row?.stamps, ...mapValues(winningFields, () => stampMs) },
  });
}

function applyMutation(context, { id, updatedAt, changes }) {
  const { database, now } = context;
  const mutation = {
    changes,
    updatedAt: Date.parse(updatedAt) > Date.parse(now) ? now : updatedAt,
  };
  for (const change of sortBy(changes, ({ entity }) => ENTITIES.indexOf(entity))) {
    runForRecord(change, () => writeChange(context, change, mutation));
  }
  for (const change of changes) {
    const record = database.get(change.entity, change.id);
    if (record) runForRecord(change, () => RULES[change.entity]?.check?.(context, record));
  }
  database.appliedMutationIds.add(id);
}

/** Implements `POST /sync/push`. */
export function pushMutations(context, { mutations }) {
  const { database } = context;
  const appliedMutationIds = [];
  const buildReply = (status, error) => ({
    status,
    body: { appliedMutationIds, accountVersion: database.version, error },
  });
  for (const mutation of mutations) {
    try {
      if (!database.appliedMutationIds.has(mutation.id)) {
        database.runTransaction(() => applyMutation(context, mutation));
      }
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      return buildReply(error.status, { ...error.body, mutationId: mutation.id });
    }
    appliedMutationIds.push(mutation.id);
  }
  return buildReply(200);
}

/** Implements `GET /sync`. A page covers at most `versionsPerPage` versions. */
export function pullChanges({ database, actor, now }, cursor, versionsPerPage) {
  const { epoch, version: latestVersion } = database;
  const scope = `${epoch},${actor.visibilityKey}`;
  const [cursorScope, cursorVersion] = cursor.split('/');
  const isReset = cursorScope !== scope;
  const sinceVersion = isReset ? 0 : Number(cursorVersion);
  const accountVersion = Math.min(sinceVersion + versionsPerPage, latestVersion);

  const records = {};
  const deletedIds = {};
  for (const { entity, record, version, isDeleted } of database.listRows()) {
    if (version <= sinceVersion || version > accountVersion || !actor.canRead(entity, record)) {
      continue;
    }
    if (isDeleted) (deletedIds[entity] ??= []).push(record.id);
    else (records[entity] ??= []).push(actor.hideFields(entity, record));
  }
  const hasMore = accountVersion < latestVersion;
  return {
    cursor: `${scope}/${accountVersion}`,
    epoch,
    accountVersion,
    latestVersion,
    hasMore,
    isReset,
    serverTime: now,
    records,
    deletedIds,
  };
}
