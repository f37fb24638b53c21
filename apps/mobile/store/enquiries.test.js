import { buildEnquiry, buildQuotation, buildRecords, buildVenue } from '../test/factories';
import {
  selectConversionDraft,
  selectDueFollowUps,
  selectEnquiries,
  selectStageCounts,
} from './enquiries';

const venue = buildVenue();
const venueIds = [venue.id];
const buildVenueEnquiry = (overrides) => buildEnquiry({ venueId: venue.id, ...overrides });
const listIds = (enquiries) => enquiries.map(({ id }) => id);

describe('enquiry lists', () => {
  const upcoming = buildVenueEnquiry({ stage: 'new', followUpOn: '2027-02-15' });
  const overdue = buildVenueEnquiry({ stage: 'negotiating', followUpOn: '2027-02-10' });
  const lost = buildVenueEnquiry({ stage: 'lost', followUpOn: '2027-02-01' });
  const elsewhere = buildEnquiry({ venueId: buildVenue().id, followUpOn: '2027-02-01' });
  const records = buildRecords({ enquiry: [upcoming, overdue, lost, elsewhere] });

  it("lists a venue's open enquiries, overdue first", () => {
    const actual = selectEnquiries(records, { venueIds, stage: 'open' });

    expect(listIds(actual)).toEqual([overdue.id, upcoming.id]);
  });

  it('counts each stage', () => {
    expect(selectStageCounts(records, venueIds)).toMatchObject({ open: 2, new: 1, lost: 1 });
  });

  it('lists only open follow-ups that are due', () => {
    expect(listIds(selectDueFollowUps(records, venueIds, '2027-02-11'))).toEqual([overdue.id]);
  });
});

describe('selectConversionDraft', () => {
  it("carries over the quotation's items for the guest count, and its discount", () => {
    const enquiry = buildVenueEnquiry({ guests: 250 });
    const item = { kind: 'food', description: 'Buffet', qty: 1, unitPaise: 80000, gstRatePct: 5 };
    const quotation = buildQuotation({
      enquiryId: enquiry.id,
      items: [{ ...item, perGuest: true }],
      discountPaise: 500000,
    });
    const records = buildRecords({ venue: [venue], enquiry: [enquiry], quotation: [quotation] });

    expect(selectConversionDraft(records, enquiry.id)).toMatchObject({
      discountPaise: 500000,
      items: [{ ...item, qty: 250 }],
    });
  });
});
