import fs from 'node:fs';
import path from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';
import uniq from 'lodash/uniq';

import { PERMISSIONS } from '../lib/domain/permissions';
import { readCatalogues } from '../lib/i18n';
import { LANGUAGES } from './index';

const SOURCE_DIRECTORIES = ['components', 'lib', 'navigation', 'screens', 'store'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const readMessages = (language) => new Map(flattenMessages(readCatalogues(language)));

/** Reads the production code without its JSDoc comments. */
function readSourceCode() {
  return SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, '..', name))
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'))
    .join('\n')
    .replace(/\/\*\*[^]*?\*\//g, '');
}

/** Lists each string that starts with a namespace. A template's expressions match any text. */
function listKeyReferences() {
  const namespaces = Object.keys(readCatalogues('en')).join('|');
  const stringPattern = new RegExp(
    `(['\`])((?:${namespaces})\\.(?:[\\w.-]|\\$\\{[^}]*\\})+)\\1`,
    'g',
  );
  const texts = [...readSourceCode().matchAll(stringPattern)].map(([, , text]) => text);
  return uniq(texts).map((text) => ({
    text,
    pattern: new RegExp(
      `^${text
        .split(/\$\{[^}]*\}/)
        .map(escapeRegExp)
        .join('.+')}$`,
    ),
  }));
}

function listPlaceholders(key, message) {
  const names = uniq(message.match(/\{\{.*?\}\}/g)).sort();
  // A singular may spell its number out.
  return names.filter((name) => !(key.endsWith('_one') && name === '{{count}}')).join();
}

const englishMessages = readMessages('en');
const englishKeys = [...englishMessages.keys()];
const baseKeys = uniq(englishKeys.map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));
const references = listKeyReferences();

test('English has every key that the code refers to', () => {
  const missingKeys = references
    .filter(
      ({ text, pattern }) =>
        !PERMISSIONS.includes(text) && !baseKeys.some((key) => pattern.test(key)),
    )
    .map(({ text }) => text);

  expect(missingKeys).toEqual([]);
});

test('the code refers to every English key', () => {
  const unusedKeys = baseKeys.filter((key) => !references.some(({ pattern }) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('every English plural has both of its forms', () => {
  const missingForms = englishKeys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap((key) =>
      ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, suffix)),
    )
    .filter((key) => !englishMessages.has(key));

  expect(missingForms).toEqual([]);
});

test('every directory of catalogues is a listed language', () => {
  const directoryNames = fs
    .readdirSync(__dirname, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

  expect(directoryNames.sort()).toEqual(Object.keys(LANGUAGES).sort());
});

describe.each(Object.keys(LANGUAGES))('the %s catalogues', (language) => {
  const messages = readMessages(language);

  test('have text for every English key', () => {
    expect(englishKeys.filter((key) => !messages.get(key))).toEqual([]);
  });

  test('have no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !englishMessages.has(key))).toEqual([]);
  });

  test('have the placeholders of the English text', () => {
    const mismatchedKeys = englishKeys.filter(
      (key) =>
        messages.has(key) &&
        listPlaceholders(key, messages.get(key)) !==
          listPlaceholders(key, englishMessages.get(key)),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});
