import { z } from 'zod';

import { venueGstShape } from '../../components/venues/venueSchemas';
import { getFieldRules, MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { allowBlank, noteSchema } from '../../lib/i18n/validation';

const getVenuePattern = (field) => new RegExp(getFieldRules('venue', field).pattern);

export const addressSchema = z.string().trim().max(getFieldRules('venue', 'address').maxLength);

/**
 * Builds the schema of a venue's billing details.
 * @param {{ nextInvoiceSeq: number, otherPrefixes: string[] }} current The next number can only be
 *   raised, and the prefix must differ from those of the account's other venues.
 * @returns {import('zod').ZodType}
 */
export function buildBillingDetailsSchema({ nextInvoiceSeq, otherPrefixes }) {
  const prefixSchema = z
    .string()
    .regex(getVenuePattern('invoicePrefix'), 'invoices.details.errors.prefix')
    .refine((prefix) => !otherPrefixes.includes(prefix), 'errors.prefix_taken');
  return z.object({
    legalName: z.string().trim().max(MAX_NAME_LENGTH),
    address: addressSchema,
    gstin: venueGstShape.gstin,
    chargesGst: z.boolean(),
    usesOwnPlaceOfSupply: z.boolean(),
    // A blank prefix keeps the one that the server derives from the venue's name.
    invoicePrefix: allowBlank(prefixSchema).transform((prefix) => prefix ?? undefined),
    nextInvoiceSeq: z
      .number()
      .int()
      .min(nextInvoiceSeq)
      .max(getFieldRules('venue', 'nextInvoiceSeq').maximum),
    upiId: allowBlank(z.string().regex(getVenuePattern('upiId'), 'invoices.details.errors.upiId')),
    termsAndConditions: noteSchema,
  });
}
