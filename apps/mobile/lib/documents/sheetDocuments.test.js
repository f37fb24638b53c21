import { selectSheetEvents } from '../../store/sheets';
import {
  buildCateringOrder,
  buildLineItem,
  buildMenuItem,
  buildRecords,
  buildRoomAssignment,
} from '../../test/factories';
import { buildHall } from '../../test/hall';
import { i18n } from '../i18n';
import { buildEventSheetDocument, buildKitchenSheetDocument } from './sheetDocuments';

const locale = { t: i18n.t, language: 'en' };
const hall = buildHall();
const wedding = hall.buildBooking({ note: '<b>Baraat</b> at 7' });
const haldi = hall.buildBooking({
  parentBookingId: wedding.id,
  eventType: 'Haldi',
  slotIds: [hall.morning.id],
});
const menuItem = buildMenuItem({ venueId: hall.venue.id });
const items = [{ menuItemId: menuItem.id, qty: 1 }];
const records = buildRecords({
  ...hall.records,
  booking: [wedding, haldi],
  menuItem: [menuItem],
  lineItem: [buildLineItem({ bookingId: wedding.id, kind: 'sound', description: 'DJ console' })],
  roomAssignment: [buildRoomAssignment({ bookingId: wedding.id, roomId: hall.room.id })],
  cateringOrder: [
    buildCateringOrder({ bookingId: wedding.id, items, plates: 450, vegPlates: 380 }),
    buildCateringOrder({ bookingId: haldi.id, items, plates: 120, vegPlates: 120 }),
  ],
});
const dayEvents = selectSheetEvents(records, { date: wedding.date, venueIds: [hall.venue.id] });
const selectFunction = ({ id }) => selectSheetEvents(records, { bookingId: id });

test("a day's kitchen sheet adds up the portions of its functions", () => {
  expect(buildKitchenSheetDocument(locale, dayEvents).html).toContain('<b>570</b>');
});

test('each function of a wedding has its own kitchen sheet', () => {
  expect(buildKitchenSheetDocument(locale, selectFunction(haldi)).html).toContain('<b>120</b>');
});

test.each([
  'DJ console',
  '101 · Sunita Kulkarni',
  '300 guests',
  '5\u00a0pm\u00a0–\u2060\u00a011\u00a0pm',
])('the event sheet shows %s', (expected) => {
  expect(buildEventSheetDocument(locale, selectFunction(wedding)).html).toContain(expected);
});

test("the event sheet escapes a user's text", () => {
  expect(buildEventSheetDocument(locale, dayEvents).html).toContain('&lt;b&gt;Baraat');
});

test.each([
  ['kitchen', buildKitchenSheetDocument],
  ['event', buildEventSheetDocument],
])('the %s sheet holds no price or phone number', (_, buildDocument) => {
  expect(buildDocument(locale, dayEvents).html).not.toMatch(/₹|1,00,000|90000/);
});
