import { getQuotationId } from '../lib/domain/ids';
import { expandComponents, toComponent } from '../lib/domain/packages';
import { buildHallLine, combineSuggestedLines } from '../lib/domain/suggestedLines';
import { getTaxTreatment } from '../lib/domain/taxDefaults';
import { buildCreate, buildUpdate } from '../lib/sync/changes';
import { selectIsMuhurat } from './auspiciousDates';
import { selectBookingSlots } from './bookings';

/** Lists the items that a quotation's slots and package suggest. */
export function selectSuggestedItems(records, enquiry, { slotIds, packageId }) {
  const date = enquiry.eventDate;
  const venue = records.get('venue', enquiry.venueId);
  const isMuhurat = Boolean(date) && selectIsMuhurat(records, date);
  const hallLines = selectBookingSlots(records, { slotIds }).map((slot) =>
    // Without a date, no peak rate applies.
    buildHallLine(date ? slot : { ...slot, weekendRatePaise: null }, { venue, date, isMuhurat }),
  );
  return combineSuggestedLines(hallLines, records.get('package', packageId)?.components ?? []);
}

/**
 * Returns what the tax calculation takes for a quotation.
 * @param {object} records
 * @param {object} enquiry
 * @param {{ items: object[], guests: number | null, discountPaise: number | null }} values
 * @returns {import('../lib/domain/tax').Supply}
 */
export function selectQuotationSupply(records, enquiry, { items, guests, discountPaise }) {
  const venue = records.get('venue', enquiry.venueId);
  return {
    lines: expandComponents(items, { guests, venue }),
    discountPaise: discountPaise ?? 0,
    ...getTaxTreatment(venue, records.get('customer', enquiry.customerId)),
  };
}

/**
 * Builds a quotation's changes. The guest count that prices it is stored on the enquiry.
 * @param {{ enquiry: object, quotation?: object }} target
 * @param {object} values The quotation's fields, and `guests`.
 */
export function buildQuotationChanges({ enquiry, quotation }, { guests, ...values }) {
  const fields = {
    ...values,
    items: values.items.map(toComponent),
    discountPaise: values.discountPaise ?? 0,
  };
  return [
    buildUpdate('enquiry', enquiry, { guests }),
    quotation
      ? buildUpdate('quotation', quotation, fields)
      : buildCreate('quotation', getQuotationId(enquiry.id), { ...fields, enquiryId: enquiry.id }),
  ];
}
