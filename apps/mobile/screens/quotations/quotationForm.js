import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { componentsSchema } from '../../components/packages/ComponentsField';
import { addDays } from '../../lib/domain/dates';
import { getFieldRules, MAX_AMOUNT_PAISE } from '../../lib/domain/limits';
import { expandComponents } from '../../lib/domain/packages';
import { calculateGrossPaise } from '../../lib/domain/tax';
import { nonNegativeAmountSchema, noteSchema } from '../../lib/i18n/validation';

const VALIDITY_DAYS = 14;

const sumGross = ({ items, guests }) =>
  sumBy(expandComponents(items, { guests }), calculateGrossPaise);

export const quotationSchema = z
  .object({
    slotIds: z.array(z.string()),
    packageId: z.string().nullable(),
    guests: z.number().int().min(1).max(getFieldRules('enquiry', 'guests').maximum).nullable(),
    items: componentsSchema,
    discountPaise: nonNegativeAmountSchema.nullable(),
    validUntil: z.string(),
    terms: noteSchema,
  })
  .refine(({ items, guests }) => guests !== null || !items.some(({ perGuest }) => perGuest), {
    path: ['guests'],
    message: 'quotations.errors.guests',
  })
  .refine((values) => sumGross(values) <= MAX_AMOUNT_PAISE, {
    path: ['items'],
    message: 'errors.amount_exceeded',
  })
  .refine((values) => (values.discountPaise ?? 0) <= sumGross(values), {
    path: ['discountPaise'],
    message: 'quotations.errors.discount',
  });

/** Returns the form's starting values. A new quotation has the venue's terms and lasts two weeks. */
export function buildQuotationValues({ enquiry, quotation, venue, venueSlotIds, today }) {
  return {
    slotIds: quotation?.slotIds.filter((slotId) => venueSlotIds.includes(slotId)) ?? [],
    packageId: quotation?.packageId ?? null,
    guests: enquiry.guests ?? null,
    items: quotation?.items ?? [],
    discountPaise: quotation?.discountPaise || null,
    validUntil: quotation?.validUntil ?? addDays(today, VALIDITY_DAYS),
    terms: quotation?.terms ?? venue.termsAndConditions,
  };
}
