import { z } from 'zod';

import { allowBlank, gstinSchema, nameSchema, phoneSchema } from '../../lib/i18n/validation';

/** Validates the value of `CustomerField`. */
export const customerSchema = z.object({
  id: z.string().nullable(),
  name: nameSchema,
  phone: phoneSchema,
  stateCode: z.string().nullable(),
  gstin: allowBlank(gstinSchema),
});
