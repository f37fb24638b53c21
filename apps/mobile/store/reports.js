import sortBy from 'lodash/sortBy';

import { isMuhuratDate } from '../lib/domain/auspiciousDates';
import { isTakingSlots } from '../lib/domain/availability';
import { getIndianDate, getMonthKey, listMonthDates } from '../lib/domain/dates';
import { isInPeriod, listPeriodMonths } from '../lib/domain/periods';
import {
  summarizeCollections,
  summarizeConversion,
  summarizeDuesByAge,
} from '../lib/domain/reports';
import { sumTaxes, sumTaxesByRate } from '../lib/domain/tax';
import { selectStatement } from './billing';
import { selectDues } from './dues';

/**
 * @typedef {{ venueIds: string[], period: import('../lib/domain/periods').Period }} ReportScope
 * @typedef {{ slotCount: number, bookedCount: number, heldCount: number }} Occupancy
 */

// An enquiry that has not synced has no `createdAt`.
const getEnquiryDate = ({ createdAt, updatedAt }) => getIndianDate(createdAt ?? updatedAt);
const getEnquiryMonth = (enquiry) => getMonthKey(getEnquiryDate(enquiry));
const getIssueDate = ({ issuedAt }) => getIndianDate(issuedAt);

function listInPeriod(records, period, { entity, monthIndex = 'month', getDate }) {
  const candidates = [].concat(
    ...listPeriodMonths(period).map((month) => records.listBy(entity, monthIndex, month)),
  );
  return period.unit === 'day'
    ? candidates.filter((record) => isInPeriod(getDate(record), period))
    : candidates;
}

/** Summarises the money taken and returned in a period; see `summarizeCollections`. */
export function selectCollectionsReport(records, { venueIds, period }, ownMemberId) {
  const payments = listInPeriod(records, period, {
    entity: 'payment',
    getDate: ({ paidOn }) => paidOn,
  }).filter(({ venueId, bookingId }) =>
    venueIds.includes(venueId ?? records.get('booking', bookingId)?.venueId),
  );
  return summarizeCollections(payments, ownMemberId);
}

/** Groups today's dues by age. Each unpaid instalment of an overdue booking has its own age. */
export function selectDuesReport(records, { venueIds }, today) {
  const dues = [];
  for (const { bookingId, dueOn, balancePaise } of selectDues(records, venueIds)) {
    if (dueOn >= today || records.get('booking', bookingId).instalments.length === 0) {
      dues.push({ dueOn, amountPaise: balancePaise });
      continue;
    }
    for (const instalment of selectStatement(records, bookingId).schedule) {
      const amountPaise = instalment.outstandingPaise;
      if (amountPaise > 0) dues.push({ dueOn: instalment.dueOn, amountPaise });
    }
  }
  return summarizeDuesByAge(dues, today);
}

/** Summarises what became of the enquiries received in a period; see `summarizeConversion`. */
export function selectConversionReport(records, { venueIds, period }) {
  const enquiries = listInPeriod(records, period, {
    entity: 'enquiry',
    monthIndex: getEnquiryMonth,
    getDate: getEnquiryDate,
  });
  return summarizeConversion(enquiries.filter(({ venueId }) => venueIds.includes(venueId)));
}

/**
 * Counts the slots on offer, booked and held, on muhurat dates and on others. A blocked slot is not
 * on offer, and an archived slot is on offer only where a booking takes it.
 * @param {object} records
 * @param {ReportScope} scope
 * @returns {{ muhurat: Occupancy, other: Occupancy }}
 */
export function selectOccupancyReport(records, { venueIds, period }) {
  const overrides = records.list('auspiciousDate');
  const activeSlotIds = new Set(
    venueIds
      .flatMap((venueId) => records.listBy('slot', 'venueId', venueId))
      .filter(({ archived }) => !archived)
      .map(({ id }) => id),
  );
  const muhurat = { slotCount: 0, bookedCount: 0, heldCount: 0 };
  const other = { ...muhurat };
  const dates = listPeriodMonths(period).flatMap(listMonthDates);
  for (const date of dates.filter((candidate) => isInPeriod(candidate, period))) {
    const occupancy = isMuhuratDate(date, { overrides }) ? muhurat : other;
    occupancy.slotCount += activeSlotIds.size;
    for (const booking of records.listBy('booking', 'date', date)) {
      if (!venueIds.includes(booking.venueId) || !isTakingSlots(booking)) continue;
      for (const slotId of booking.slotIds) {
        if (!activeSlotIds.has(slotId)) occupancy.slotCount += 1;
        if (booking.isBlock) occupancy.slotCount -= 1;
        else if (booking.status === 'tentative') occupancy.heldCount += 1;
        else occupancy.bookedCount += 1;
      }
    }
  }
  return { muhurat, other };
}

function negateTax({ gstRatePct, taxablePaise, cgst, sgst, igst }) {
  return { gstRatePct, taxablePaise: -taxablePaise, cgst: -cgst, sgst: -sgst, igst: -igst };
}

/**
 * Adds up the stored tax of a period's issued invoices, less its credit notes.
 * @param {object} records
 * @param {ReportScope} scope
 * @returns {{ invoiceCount: number, voidCount: number, creditNoteCount: number, rates: object[],
 *   totals: { taxablePaise: number, cgst: number, sgst: number, igst: number } }}
 */
export function selectGstReport(records, { venueIds, period }) {
  const listDocuments = (entity) =>
    listInPeriod(records, period, { entity, getDate: getIssueDate }).filter(({ venueId }) =>
      venueIds.includes(venueId),
    );
  const invoices = listDocuments('invoice');
  const issuedInvoices = invoices.filter(({ status }) => status === 'issued');
  const creditNotes = listDocuments('creditNote');
  const rates = sumTaxesByRate([
    ...issuedInvoices.flatMap(({ lines }) => lines),
    ...creditNotes.flatMap(({ taxes }) => taxes.map(negateTax)),
  ]);
  return {
    invoiceCount: issuedInvoices.length,
    voidCount: invoices.length - issuedInvoices.length,
    creditNoteCount: creditNotes.length,
    rates: sortBy(rates, 'gstRatePct'),
    totals: sumTaxes(rates),
  };
}
