import { randomUUID } from 'node:crypto';
import { getDefaults } from '../lib/domain/limits';
import { createRecordView } from '../lib/sync/recordView';
import { createServerRecords } from '../lib/sync/serverRecords';

const UPDATED_AT = '2026-01-01T00:00:00.000Z';
let creationOrder = 0;

/** Returns a factory of valid records that takes overrides. */
function defineFactory(entity, buildFields) {
  return (overrides) => ({
    ...getDefaults(entity),
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    ...buildFields(),
    ...overrides,
  });
}

export const buildMember = defineFactory('member', () => ({
  role: 'manager',
  name: 'Meera Joshi',
}));

export const buildVenue = defineFactory('venue', () => ({
  name: 'Shubham Hall',
  type: 'banquet_hall',
  capacity: 500,
  stateCode: '27',
  invoicePrefix: 'HALL',
}));

export const buildSlot = defineFactory('slot', () => ({
  venueId: randomUUID(),
  label: 'Evening',
  start: '17:00',
  end: '23:00',
  baseRatePaise: 100_000_00,
}));

export const buildCustomer = defineFactory('customer', () => ({
  name: 'Anil Kulkarni',
  phone: '9000000101',
  stateCode: '27',
}));

export const buildBooking = defineFactory('booking', () => ({
  venueId: randomUUID(),
  customerId: randomUUID(),
  date: '2026-12-12',
  slotIds: [randomUUID()],
  eventType: 'Wedding',
  guests: 300,
  status: 'confirmed',
}));

export const buildLineItem = defineFactory('lineItem', () => ({
  bookingId: randomUUID(),
  kind: 'hall',
  description: 'Hall rental',
  qty: 1,
  unitPaise: 100_000_00,
  gstRatePct: 18,
  hsnSac: '997212',
  creationOrder: ++creationOrder,
}));

export const buildPayment = defineFactory('payment', () => ({
  bookingId: randomUUID(),
  amountPaise: 50_000_00,
  mode: 'upi',
  paidOn: '2026-12-01',
  receiptNo: 'HALL/R2627/0001',
  createdAt: UPDATED_AT,
}));

export const buildInvoice = defineFactory('invoice', () => ({
  bookingId: randomUUID(),
  venueId: randomUUID(),
  number: 'HALL/26-27/0001',
  issuedAt: '2026-12-01T06:00:00Z',
  status: 'issued',
  placeOfSupply: '27',
  supplier: {
    name: 'Shubham Hall',
    legalName: '',
    address: '',
    stateCode: '27',
    chargesGst: true,
    termsAndConditions: '',
  },
  recipient: { name: 'Anil Kulkarni', address: '', stateCode: '27', phone: '9000000101' },
  events: [],
  lines: [],
  discountPaise: 0,
  taxableTotal: 100_000_00,
  cgst: 9_000_00,
  sgst: 9_000_00,
  igst: 0,
  roundOffPaise: 0,
  grandTotal: 118_000_00,
  hasPdf: false,
}));

export const buildCreditNote = defineFactory('creditNote', () => ({
  invoiceId: randomUUID(),
  bookingId: randomUUID(),
  venueId: randomUUID(),
  number: 'HALL/C2627/0001',
  issuedAt: '2026-12-01T06:00:00Z',
  reason: 'Fewer guests',
  amountPaise: 11_800_00,
  taxes: [{ gstRatePct: 18, taxablePaise: 10_000_00, cgst: 900_00, sgst: 900_00, igst: 0 }],
  hasPdf: false,
}));

export const buildEnquiry = defineFactory('enquiry', () => ({
  venueId: randomUUID(),
  customerId: randomUUID(),
  source: 'whatsapp',
  createdAt: UPDATED_AT,
}));

const buildComponent = () => ({
  kind: 'hall',
  description: 'Hall rental',
  qty: 1,
  unitPaise: 100_000_00,
  gstRatePct: 18,
});

export const buildQuotation = defineFactory('quotation', () => ({
  enquiryId: randomUUID(),
  items: [buildComponent()],
  validUntil: '2026-12-08',
}));

export const buildPackage = defineFactory('package', () => ({
  venueId: randomUUID(),
  name: 'Gold wedding',
  components: [buildComponent()],
}));

export const buildRoom = defineFactory('room', () => ({
  venueId: randomUUID(),
  number: '101',
  type: 'Deluxe',
  ratePaise: 3_000_00,
}));

export const buildRoomAssignment = defineFactory('roomAssignment', () => ({
  roomId: randomUUID(),
  bookingId: randomUUID(),
  guestName: 'Sunita Kulkarni',
  checkIn: '2026-12-10',
  checkOut: '2026-12-12',
}));

export const buildMenuItem = defineFactory('menuItem', () => ({
  venueId: randomUUID(),
  name: 'Paneer tikka',
  category: 'Starters',
  veg: true,
  pricePerPlatePaise: 120_00,
}));

export const buildCateringOrder = defineFactory('cateringOrder', () => ({
  bookingId: randomUUID(),
  plates: 300,
  vegPlates: 200,
}));

export const buildAuspiciousDate = defineFactory('auspiciousDate', () => ({
  date: '2026-12-12',
  name: 'Family muhurat',
  kind: 'muhurtam',
}));

const viewsByReader = new WeakMap();

/** Builds the view that selectors read from plain records: `{ booking: [booking], … }`. */
export function buildRecords(recordsByEntity = {}) {
  const serverRecords = createServerRecords();
  serverRecords.applyPage({ records: recordsByEntity, deletedIds: {} });
  const view = createRecordView(serverRecords);
  viewsByReader.set(view.getRecords().get, view);
  return view.getRecords();
}

/** Replays `changes` as a pending mutation on a view from `buildRecords`, and returns the view. */
export function applyChanges(records, changes) {
  const view = viewsByReader.get(records.get);
  view.appendEntry({
    mutation: { id: randomUUID(), updatedAt: UPDATED_AT, changes: changes.filter(Boolean) },
  });
  return view.getRecords();
}
