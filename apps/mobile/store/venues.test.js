import { buildBooking, buildInvoice, buildRecords, buildVenue } from '../test/factories';
import { selectGstinMismatches } from './venues';

const GSTIN = '27ZZZCZ9901Z1ZD';
const NEW_GSTIN = '29ZZZCZ9901Z1Z5';

const hall = buildVenue({ gstin: GSTIN });
const lawn = buildVenue({ gstin: GSTIN });
const wedding = buildBooking({ venueId: hall.id });
const sangeet = buildBooking({ venueId: lawn.id, parentBookingId: wedding.id });

function listMismatchIds(venue, overrides) {
  const records = buildRecords({ venue: [hall, lawn], booking: [wedding, sangeet], ...overrides });
  return selectGstinMismatches(records, venue.id, NEW_GSTIN).map(({ id }) => id);
}

describe('selectGstinMismatches', () => {
  it("lists a wedding when the parent's venue changes", () => {
    expect(listMismatchIds(hall)).toEqual([wedding.id]);
  });

  it("lists a wedding when a child's venue changes", () => {
    expect(listMismatchIds(lawn)).toEqual([wedding.id]);
  });

  it('omits a wedding whose other venue already has the new GSTIN', () => {
    expect(listMismatchIds(hall, { venue: [hall, { ...lawn, gstin: NEW_GSTIN }] })).toEqual([]);
  });

  it('omits a wedding at one venue', () => {
    const booking = [wedding, { ...sangeet, venueId: hall.id }];

    expect(listMismatchIds(hall, { booking })).toEqual([]);
  });

  it('omits a wedding whose child at the other venue is cancelled', () => {
    const booking = [wedding, { ...sangeet, status: 'cancelled' }];

    expect(listMismatchIds(hall, { booking })).toEqual([]);
  });

  it('omits a wedding with an issued invoice', () => {
    const invoice = [buildInvoice({ bookingId: wedding.id })];

    expect(listMismatchIds(hall, { invoice })).toEqual([]);
  });
});
