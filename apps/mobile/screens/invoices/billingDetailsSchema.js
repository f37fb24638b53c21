import { z } from 'zod';

import { venueGstShape } from '../../components/venues/venueSchemas';
import { getFieldRules, MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { allowBlank, noteSchema } from '../../lib/i18n/validation';

const getVenuePattern = (field) => new RegExp(getFieldRules('venue', field).pattern);

export const addressSchema = z.string().trim().max(getFieldRules('venue', 'address').maxLength);

/**
 * Builds the schema of a venue's billing details.
 * @param {object} constraints
 * @param {number} constraints.nextInvoiceSeq The next number can only be raised.
 * @param {string[]} constraints.otherPrefixes The prefixes of the account's other venues.
 * @param {string} [constraints.requiredStateCode] The state that the GSTIN must be from, for a member
 *   who may not change the venue's state.
 * @returns {import('zod').ZodType}
 */
export function buildBillingDetailsSchema({ nextInvoiceSeq, otherPrefixes, requiredStateCode }) {
  const prefixSchema = z
    .string()
    .regex(getVenuePattern('invoicePrefix'), 'invoices.details.errors.prefix')
    .refine((prefix) => !otherPrefixes.includes(prefix), 'errors.prefix_taken');
  const hasRequiredState = (gstin) =>
    !gstin || !requiredStateCode || gstin.startsWith(requiredStateCode);
  return z.object({
    legalName: z.string().trim().max(MAX_NAME_LENGTH),
    address: addressSchema,
    gstin: venueGstShape.gstin.refine(hasRequiredState, 'invoices.details.errors.gstinState'),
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
