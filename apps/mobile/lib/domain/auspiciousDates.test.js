import countBy from 'lodash/countBy';
import range from 'lodash/range';
import bundledDates from '../../assets/auspicious-dates.json';
import { isMuhuratDate, listAuspiciousDates } from './auspiciousDates';
import { STATES } from './states';

const listNames = (date, options) => listAuspiciousDates(date, options).map(({ name }) => name);
const buildOverride = (overrides) => ({
  date: '2027-02-21',
  name: 'Wedding muhurat',
  kind: 'muhurtam',
  region: 'IN',
  isHidden: false,
  ...overrides,
});

describe('the bundled dates', () => {
  test.each(range(2026, 2036))('have wedding dates and 25 all-India festivals in %i', (year) => {
    const records = bundledDates.filter(
      ({ date, region }) => date.startsWith(`${year}`) && region === 'IN',
    );

    const counts = countBy(records, 'kind');

    expect(counts.muhurtam).toBeGreaterThanOrEqual(30);
    expect(counts.festival).toBeGreaterThanOrEqual(25);
  });

  test('name only regions that a venue can choose', () => {
    const knownRegions = ['IN', ...STATES.map(({ region }) => region)];

    expect(bundledDates.filter(({ region }) => !knownRegions.includes(region))).toEqual([]);
  });

  test('mark Eid as expected', () => {
    expect(listAuspiciousDates('2027-03-10')).toContainEqual(
      expect.objectContaining({ name: 'Eid al-Fitr', isExpected: true }),
    );
  });
});

describe('listAuspiciousDates', () => {
  test('lists an all-India festival in every region', () => {
    expect(listNames('2026-11-08', { region: 'IN-KL' })).toContain('Diwali');
  });

  test('lists a regional festival in its region', () => {
    expect(listNames('2027-01-15', { region: 'IN-TN' })).toContain('Pongal');
  });

  test('leaves a regional festival out elsewhere', () => {
    expect(listNames('2027-01-15', { region: 'IN-MH' })).not.toContain('Pongal');
  });

  test('puts an added muhurat before the festivals', () => {
    const overrides = [buildOverride({ date: '2026-12-25', name: 'Subha muhurtham' })];

    expect(listNames('2026-12-25', { overrides })).toEqual(['Subha muhurtham', 'Christmas']);
  });
});

describe('isMuhuratDate', () => {
  test('is true for a bundled wedding date', () => {
    expect(isMuhuratDate('2027-02-21')).toBe(true);
  });

  test('is false during Chaturmas', () => {
    expect(isMuhuratDate('2027-09-10')).toBe(false);
  });

  test('is false once the owner hides the date', () => {
    expect(isMuhuratDate('2027-02-21', { overrides: [buildOverride({ isHidden: true })] })).toBe(
      false,
    );
  });
});
