import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { componentsSchema } from '../../components/packages/ComponentsField';
import { addDays } from '../../lib/domain/dates';
import { getFieldRules, MAX_AMOUNT_PAISE } from '../../lib/domain/limits';
import { expandComponents } from '../../lib/domain/packages';
import { calculateGrossPaise } from '../../lib/domain/tax';
import { nonNegativeAmountSchema, noteSchema } from '../../lib/i18n/validation';

const VALIDITY_DAY_COUNT = 14;

const sumGrossPaise = ({ items, guests }) =>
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
  .refine((values) => sumGrossPaise(values) <= MAX_AMOUNT_PAISE, {
    path: ['items'],
    message: 'errors.amount_exceeded',
  })
  .refine((values) => (values.discountPaise ?? 0) <= sumGrossPaise(values), {
    path: ['discountPaise'],
    message: 'quotations.errors.discount',
  });

/**
 * Returns the form's starting values. A new quotation has the venue's terms, and a new or expired one
 * lasts two weeks. Slots and a package of the enquiry's previous venue are left out.
 */
export function buildQuotationValues(records, { enquiry, quotation, today }) {
  const isOfVenue = (entity, id) => records.get(entity, id)?.venueId === enquiry.venueId;
  const isValid = quotation && quotation.validUntil >= today;
  return {
    slotIds: quotation?.slotIds.filter((slotId) => isOfVenue('slot', slotId)) ?? [],
    packageId: isOfVenue('package', quotation?.packageId) ? quotation.packageId : null,
    guests: enquiry.guests ?? null,
    items: quotation?.items ?? [],
    discountPaise: quotation?.discountPaise || null,
    validUntil: isValid ? quotation.validUntil : addDays(today, VALIDITY_DAY_COUNT),
    terms: quotation?.terms ?? records.get('venue', enquiry.venueId).termsAndConditions,
  };
}
