import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import memoize from 'lodash/memoize';
import omitBy from 'lodash/omitBy';
import { getSchema } from '../../lib/domain/limits';
import { ensure } from './failures';

const ajv = addFormats(new Ajv({ strict: false }));

const compileValidator = memoize(
  (entity, operation) => {
    const schema = getSchema(entity);
    const properties = omitBy(schema.properties, 'readOnly');
    const required =
      operation === 'create' ? schema.required.filter((field) => properties[field]) : [];
    return ajv.compile({ type: 'object', additionalProperties: false, properties, required });
  },
  (entity, operation) => `${entity}/${operation}`,
);

/** Checks a change's fields against the OpenAPI file. */
export function validateFields({ entity, operation, fields = {} }) {
  const validate = compileValidator(entity, operation);
  const [error] = validate(fields) ? [] : validate.errors;
  const field =
    error?.instancePath.split('/')[1] ??
    error?.params.missingProperty ??
    error?.params.additionalProperty;
  ensure(!error, 'invalid_field', `${entity}.${field} ${error?.message}`, { field });
}
