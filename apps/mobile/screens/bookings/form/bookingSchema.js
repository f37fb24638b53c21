import { z } from 'zod';

import { customerSchema } from '../../../components/customers/customerSchema';
import { getFieldRules, MAX_AMOUNT_PAISE } from '../../../lib/domain/limits';
import { formatRupees } from '../../../lib/domain/money';
import {
  nameSchema,
  nonNegativeAmountSchema,
  noteSchema,
  withMessage,
} from '../../../lib/i18n/validation';

export const placementSchema = z.object({
  venueId: z.string(),
  date: z.string(),
  slotIds: z.array(z.string()).min(1, 'bookings.errors.slots'),
});

const draftSchema = placementSchema.extend({
  customer: customerSchema,
  eventType: nameSchema,
  guests: z.number().int().min(1).max(getFieldRules('booking', 'guests').maximum),
  packageId: z.string().nullable(),
  items: z.array(z.custom()),
  discountPaise: nonNegativeAmountSchema.nullable(),
  status: z.string(),
  holdUntil: z.string().nullable(),
  note: noteSchema,
});

/** Builds the booking form's schema. `getTotals(draft)` returns `{ grossPaise, totalPaise }`. */
export function createBookingSchema(getTotals) {
  return draftSchema
    .refine((draft) => (draft.discountPaise ?? 0) <= getTotals(draft).grossPaise, {
      path: ['discountPaise'],
      error: 'bookings.errors.discount',
    })
    .refine((draft) => getTotals(draft).totalPaise <= MAX_AMOUNT_PAISE, {
      path: ['items'],
      ...withMessage('bookings.errors.total', { maximum: formatRupees(MAX_AMOUNT_PAISE) }),
    });
}
