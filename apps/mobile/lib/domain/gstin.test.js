import vectors from '../../../../testdata/gst-vectors.json';
import {
  getGstinStateCode,
  hasValidCheckCharacter,
  isWellFormedGstin,
  normalizeGstin,
} from './gstin';

const { valid, wrongCheckCharacter, malformed } = vectors.gstins;

test.each([...valid, ...wrongCheckCharacter])('accepts the pattern of %s', (gstin) => {
  expect(isWellFormedGstin(gstin)).toBe(true);
});

test.each(malformed)('rejects the pattern of %s', (gstin) => {
  expect(isWellFormedGstin(gstin)).toBe(false);
});

test.each(valid)('accepts the check character of %s', (gstin) => {
  expect(hasValidCheckCharacter(gstin)).toBe(true);
});

test.each(wrongCheckCharacter)('rejects the check character of %s', (gstin) => {
  expect(hasValidCheckCharacter(gstin)).toBe(false);
});

test('normalizes case and white space', () => {
  expect(normalizeGstin(' 27zzzcz9901 z1z9\n')).toBe('27ZZZCZ9901Z1Z9');
});

test.each([
  ['27ZZZCZ9901Z1Z9', '27'],
  ['25ZZZCZ9901Z1Z9', null],
  ['27', null],
])('reads the state of %s as %p', (gstin, expected) => {
  expect(getGstinStateCode(gstin)).toBe(expected);
});
