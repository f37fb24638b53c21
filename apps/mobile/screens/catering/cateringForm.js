import { z } from 'zod';

import { getFieldRules } from '../../lib/domain/limits';
import { amountSchema, noteSchema } from '../../lib/i18n/validation';

function buildCountSchema(field) {
  const { minimum, maximum } = getFieldRules('cateringOrder', field);
  return z.number().int().min(minimum).max(maximum);
}

export const cateringSchema = z
  .object({
    items: z
      .array(z.object({ menuItemId: z.string(), qty: z.number() }))
      .max(getFieldRules('cateringOrder', 'items').maxItems),
    plates: buildCountSchema('plates'),
    vegPlates: buildCountSchema('vegPlates'),
    guaranteedPlates: buildCountSchema('guaranteedPlates').nullable(),
    actualPlates: buildCountSchema('actualPlates').nullable(),
    preferences: noteSchema,
    kitchenNotes: noteSchema,
    addedPerPlateLineIds: z.array(z.string()),
    isCharged: z.boolean(),
    isChargeAcknowledged: z.boolean(),
    plateRatePaise: amountSchema.nullable(),
  })
  .refine(({ plates, vegPlates }) => vegPlates <= plates, {
    path: ['vegPlates'],
    message: 'catering.errors.vegPlates',
  });

/** Returns the form's starting values. A new order has one veg plate for each guest. */
export function buildCateringValues({ booking, order, orderLine, includedLines }) {
  return {
    items: order?.items ?? [],
    plates: order?.plates ?? booking.guests,
    vegPlates: order?.vegPlates ?? booking.guests,
    guaranteedPlates: order?.guaranteedPlates ?? null,
    actualPlates: order?.actualPlates ?? null,
    preferences: order?.preferences ?? '',
    kitchenNotes: order?.kitchenNotes ?? '',
    addedPerPlateLineIds: [],
    isCharged: Boolean(orderLine) || includedLines.length === 0,
    isChargeAcknowledged: includedLines.length > 0,
    plateRatePaise: orderLine?.unitPaise ?? null,
  };
}
