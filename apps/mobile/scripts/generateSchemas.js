// Writes the OpenAPI file's schemas as JSON, from which the app reads its limits and defaults.
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { cloneDeepWith, lowerFirst, mapValues, omit, pickBy } = require('lodash');
const { parse } = require('yaml');

const INPUT_PATH = join(__dirname, '../../server/api/openapi.yaml');
const OUTPUT_PATH = join(__dirname, '../lib/domain/schemas.generated.json');
const OMITTED_SCHEMA_NAMES = ['Records', 'PullPage'];

const { schemas } = parse(readFileSync(INPUT_PATH, 'utf8')).components;

const getReferencedName = ({ $ref }) => $ref.split('/').at(-1);

/** Inlines each `$ref`, and drops the keywords that are not validation rules. */
function inlineSchema(schema) {
  const isRule = (value, keyword) =>
    !(['description', 'x-go-type'].includes(keyword) && typeof value === 'string');
  return mapValues(pickBy(schema, isRule), (value) =>
    cloneDeepWith(value, (node) => {
      if (node?.$ref) return inlineSchema(schemas[getReferencedName(node)]);
      return typeof node?.type === 'string' ? inlineSchema(node) : undefined;
    }),
  );
}

const output = {
  entities: Object.values(schemas.Records.properties).map(({ items }) =>
    lowerFirst(getReferencedName(items)),
  ),
  schemas: mapValues(omit(schemas, OMITTED_SCHEMA_NAMES), inlineSchema),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
