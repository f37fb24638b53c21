// Writes assets/auspicious-dates.json.
import { readFileSync, writeFileSync } from 'node:fs';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { getCivilFestivals } from './civilFestivals.mjs';
import { listIslamicFestivals } from './islamicFestivals.mjs';
import { listLunarFestivals } from './lunarFestivals.mjs';
import { listLunarMonths } from './lunarMonths.mjs';
import { getMidnight, listDates } from './sky.mjs';
import { getSolarFestivals } from './solarFestivals.mjs';
import { filterWeddingDates } from './weddingDates.mjs';

const FIRST_YEAR = 2026;
const LAST_YEAR = 2035;

// The ISO 3166-2 states that observe each regional festival. The others apply to all of India.
const STATES_BY_FESTIVAL = {
  gudiPadwa: 'MH GA KA AP TS',
  pongal: 'TN PY',
  puthandu: 'TN PY',
  vaisakhi: 'PB HR CH HP DL JK',
  vishu: 'KL',
  onam: 'KL',
  pohelaBoishakh: 'WB TR AS',
  rathYatra: 'OD WB GJ JH',
  varalakshmiVratam: 'KA AP TS TN PY',
  hartalikaTeej: 'UP BR JH MP CG RJ MH GA',
  anantChaturdashi: 'MH GA GJ MP RJ KA TS',
  mahalayaAmavasya: 'WB OD TR AS KA',
  karwaChauth: 'DL PB HR CH HP JK UP UK RJ MP',
  chhathPuja: 'BR JH UP DL WB',
  devDiwali: 'UP GJ MH',
  parshuramJayanti: 'UP MP RJ HR PB HP GJ',
};

const names = JSON.parse(readFileSync(new URL('../../locales/en/festivals.json', import.meta.url)));
const firstDate = `${FIRST_YEAR}-01-01`;
const lastDate = `${LAST_YEAR}-12-31`;
// A blocked period can start in the year before and end in the year after.
const months = listLunarMonths(
  getMidnight(`${FIRST_YEAR - 1}-01-01`),
  getMidnight(`${LAST_YEAR + 2}-01-01`),
);

function buildRecords({ key, date, isExpected }, kind) {
  const regions = STATES_BY_FESTIVAL[key]?.split(' ').map((state) => `IN-${state}`) ?? ['IN'];
  return regions.map((region) => ({ date, name: names[key], kind, region, key, isExpected }));
}

const yearlyFestivals = range(FIRST_YEAR, LAST_YEAR + 1)
  .flatMap((year) => Object.entries({ ...getSolarFestivals(year), ...getCivilFestivals(year) }))
  .map(([key, date]) => ({ key, date }));
const festivals = [
  ...listLunarFestivals(months),
  ...listIslamicFestivals(months),
  ...yearlyFestivals,
]
  .filter(({ date }) => firstDate <= date && date <= lastDate)
  .flatMap((festival) => buildRecords(festival, 'festival'));
const weddingDates = filterWeddingDates(listDates(firstDate, lastDate), months).flatMap((date) =>
  buildRecords({ key: 'weddingMuhurat', date }, 'muhurtam'),
);

const lines = sortBy([...weddingDates, ...festivals], 'date').map((record) =>
  JSON.stringify(record),
);
writeFileSync(
  new URL('../../assets/auspicious-dates.json', import.meta.url),
  `[\n${lines.join(',\n')}\n]\n`,
);
