import { getTithiInterval, listRegularMonths } from './lunarMonths.mjs';
import {
  createDaylightPeriod,
  createNightPeriod,
  createOverlapRule,
  dawnPeriod,
  getHolikaDahan,
  getMorningObservance,
  moonrisePeriod,
  pickFirst,
  pickLast,
  pickLongest,
  sunrisePeriod,
} from './observanceRules.mjs';
import { shiftDate } from './sky.mjs';

const FRIDAY = 5;
const getDarkTithi = (number) => 15 + number;

const getSunriseObservance = createOverlapRule(sunrisePeriod, pickFirst);
const getMiddayObservance = createOverlapRule(createDaylightPeriod(3, 5), pickLongest);
const getAfternoonObservance = createOverlapRule(createDaylightPeriod(4, 5), pickLongest);
const getEveningObservance = createOverlapRule(createNightPeriod(1, 5), pickLongest);

function getFridayOnOrBefore(interval) {
  const date = getSunriseObservance(interval);
  return shiftDate(date, -((new Date(date).getUTCDay() - FRIDAY + 7) % 7));
}

// Key, month (new moon to new moon), tithi and observance rule.
const FESTIVALS = [
  ['gudiPadwa', 'chaitra', 1, getSunriseObservance],
  ['ramNavami', 'chaitra', 9, getMiddayObservance],
  ['mahavirJayanti', 'chaitra', 13, getSunriseObservance],
  ['hanumanJayanti', 'chaitra', 15, getSunriseObservance],
  ['akshayaTritiya', 'vaishakha', 3, getMorningObservance],
  ['parshuramJayanti', 'vaishakha', 3, getEveningObservance],
  ['buddhaPurnima', 'vaishakha', 15, getSunriseObservance],
  ['rathYatra', 'ashadha', 2, getSunriseObservance],
  ['guruPurnima', 'ashadha', 15, getMorningObservance],
  ['nagPanchami', 'shravana', 5, getMorningObservance],
  ['varalakshmiVratam', 'shravana', 15, getFridayOnOrBefore],
  ['rakshaBandhan', 'shravana', 15, getMorningObservance],
  ['janmashtami', 'shravana', getDarkTithi(8), getSunriseObservance],
  ['hartalikaTeej', 'bhadrapada', 3, createOverlapRule(sunrisePeriod, pickLast)],
  ['ganeshChaturthi', 'bhadrapada', 4, getMiddayObservance],
  ['anantChaturdashi', 'bhadrapada', 14, getSunriseObservance],
  ['mahalayaAmavasya', 'bhadrapada', getDarkTithi(15), getAfternoonObservance],
  ['sharadNavratri', 'ashvina', 1, getSunriseObservance],
  ['durgaAshtami', 'ashvina', 8, getSunriseObservance],
  ['mahaNavami', 'ashvina', 9, getAfternoonObservance],
  ['dussehra', 'ashvina', 10, createOverlapRule(createDaylightPeriod(4, 5), pickFirst)],
  ['karwaChauth', 'ashvina', getDarkTithi(4), createOverlapRule(moonrisePeriod, pickFirst)],
  ['dhanteras', 'ashvina', getDarkTithi(13), getEveningObservance],
  ['narakaChaturdashi', 'ashvina', getDarkTithi(14), createOverlapRule(dawnPeriod, pickLongest)],
  ['diwali', 'ashvina', getDarkTithi(15), getEveningObservance],
  ['govardhanPuja', 'kartika', 1, getSunriseObservance],
  ['bhaiDooj', 'kartika', 2, createOverlapRule(createDaylightPeriod(4, 5), pickLast)],
  ['chhathPuja', 'kartika', 6, getSunriseObservance],
  ['guruNanakJayanti', 'kartika', 15, getSunriseObservance],
  ['devDiwali', 'kartika', 15, getEveningObservance],
  ['vivahPanchami', 'margashirsha', 5, getSunriseObservance],
  ['vasantPanchami', 'magha', 5, createOverlapRule(createDaylightPeriod(1, 2), pickLongest)],
  [
    'mahaShivaratri',
    'magha',
    getDarkTithi(14),
    createOverlapRule(createNightPeriod(8, 15), pickLongest),
  ],
  ['holikaDahan', 'phalguna', 15, getHolikaDahan],
  ['holi', 'phalguna', 15, (interval) => shiftDate(getHolikaDahan(interval), 1)],
];

/** Lists `{ key, date }` for each festival that a tithi of `months` fixes. */
export function listLunarFestivals(months) {
  return FESTIVALS.flatMap(([key, monthName, tithi, getObservance]) =>
    listRegularMonths(months, monthName).map((month) => ({
      key,
      date: getObservance(getTithiInterval(month, tithi)),
    })),
  );
}
