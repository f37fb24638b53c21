import { getStateTaxName } from './states';
import { getTaxDefault, getTaxTreatment } from './taxDefaults';

test.each([
  [750000, 5],
  [750001, 18],
])('taxes a room at %i paise a night at %i%%', (unitPaise, gstRatePct) => {
  expect(getTaxDefault('room', { unitPaise })).toEqual({ gstRatePct, hsnSac: '996311' });
});

test("prefers the venue's default for a kind", () => {
  const venue = { taxDefaults: [{ kind: 'hall', gstRatePct: 5, hsnSac: '996334' }] };
  expect(getTaxDefault('hall', { venue })).toEqual({ gstRatePct: 5, hsnSac: '996334' });
});

test('treats a customer in another state as inter-state', () => {
  expect(getTaxTreatment({ stateCode: '27' }, { stateCode: '29' }).isInterState).toBe(true);
});

test('treats every supply as intra-state with usesOwnPlaceOfSupply', () => {
  const venue = { stateCode: '27', usesOwnPlaceOfSupply: true };
  expect(getTaxTreatment(venue, { stateCode: '29' }).isInterState).toBe(false);
});

test.each([
  ['04', 'UTGST'],
  ['07', 'SGST'],
])('names the state tax of %s %s', (stateCode, expected) => {
  expect(getStateTaxName(stateCode)).toBe(expected);
});
