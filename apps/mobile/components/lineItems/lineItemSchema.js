import { z } from 'zod';

import { MAX_AMOUNT_PAISE } from '../../lib/domain/limits';
import { calculateGrossPaise } from '../../lib/domain/tax';
import { ITEM_KINDS } from '../../lib/domain/taxDefaults';
import { amountSchema, nameSchema } from '../../lib/i18n/validation';

/** The fields of a line item or package component that a user edits. */
export const lineItemSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  description: nameSchema,
  qty: z.number().positive().max(1000000),
  unitPaise: amountSchema,
  gstRatePct: z.number().min(0).max(100),
  hsnSac: z
    .string()
    .trim()
    .regex(/^\d{4,8}$/, 'items.errors.sac'),
  perGuest: z.boolean().optional(),
});

/** A whole item, whose quantity times price is within the limit of an amount. */
export const pricedItemSchema = lineItemSchema.refine(
  (item) => calculateGrossPaise(item) <= MAX_AMOUNT_PAISE,
  {
    path: ['unitPaise'],
    error: 'items.errors.tooLarge',
  },
);
