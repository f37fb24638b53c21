import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import upperFirst from 'lodash/upperFirst';
import generated from './schemas.generated.json';

const { entities, schemas } = generated;

/** The names of the synced entities. */
export const ENTITIES = entities;

export const MAX_AMOUNT_PAISE = schemas.Paise.maximum;
export const MAX_NAME_LENGTH = schemas.Name.maxLength;
export const MAX_NOTE_LENGTH = schemas.Booking.properties.note.maxLength;
export const MAX_CHANGES_PER_MUTATION = schemas.Mutation.properties.changes.maxItems;
export const MAX_MUTATIONS_PER_PUSH = schemas.PushRequest.properties.mutations.maxItems;

/** Returns a schema of the OpenAPI file, by its own name (`Paise`) or its entity's (`lineItem`). */
export function getSchema(name) {
  return schemas[upperFirst(name)];
}

/** Returns the schema of one field: `minimum`, `maxLength`, `pattern`, `enum`, `default` and so on. */
export function getFieldRules(entity, field) {
  return getSchema(entity).properties[field];
}

const DEFAULTS = Object.fromEntries(
  entities.map((entity) => [
    entity,
    mapValues(
      pickBy(getSchema(entity).properties, (rules) => 'default' in rules || rules.nullable),
      (rules) => rules.default ?? null,
    ),
  ]),
);

/** Returns the values that the server stores for the fields that a create leaves out. */
export function getDefaults(entity) {
  return DEFAULTS[entity];
}
