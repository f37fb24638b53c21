import { z } from 'zod';

import { getFieldRules } from '../../lib/domain/limits';
import { sumPaise } from '../../lib/domain/money';
import { amountSchema, nameSchema, nonNegativeAmountSchema } from '../../lib/i18n/validation';

export const MAX_INSTALMENT_COUNT = getFieldRules('booking', 'instalments').maxItems;
export const MAX_PRESET_COUNT = getFieldRules('venue', 'extraPresets').maxItems;

/**
 * Builds the schema of a booking's instalments. The last amount is the rest, so it is not checked.
 * @param {number} totalPaise
 * @returns {import('zod').ZodType}
 */
export function buildInstalmentsSchema(totalPaise) {
  const instalment = z.object({
    dueOn: z.string(),
    amountPaise: nonNegativeAmountSchema.nullable(),
  });
  const instalments = z.array(instalment).superRefine((rows, context) => {
    const addIssue = (path, message) => context.addIssue({ code: 'custom', path, message });
    rows.slice(0, -1).forEach(({ dueOn, amountPaise }, index) => {
      const runningPaise = sumPaise(rows.slice(0, index + 1).map((row) => row.amountPaise ?? 0));
      if (!amountPaise) addIssue([index, 'amountPaise'], 'common.validation.positive');
      else if (runningPaise > totalPaise) {
        addIssue([index, 'amountPaise'], 'payments.instalments.aboveTotal');
      }
      if (rows[index + 1].dueOn < dueOn) {
        addIssue([index + 1, 'dueOn'], 'payments.instalments.outOfOrder');
      }
    });
  });
  return z.object({ instalments });
}

const planStepSchema = z.object({
  percent: z.number().int().min(1).max(100),
  daysBeforeEvent: z
    .number()
    .int()
    .min(0)
    .max(730)
    .nullable()
    .transform((days) => days ?? undefined),
});

/** A venue's default instalments and priced extras. */
export const billingDefaultsSchema = z.object({
  instalmentPlan: z.array(planStepSchema).superRefine((steps, context) => {
    if (steps.length === 0 || steps.reduce((total, { percent }) => total + percent, 0) === 100) {
      return;
    }
    context.addIssue({
      code: 'custom',
      path: [steps.length - 1, 'percent'],
      message: 'payments.defaults.percentTotal',
    });
  }),
  extraPresets: z.array(z.object({ description: nameSchema, unitPaise: amountSchema })).optional(),
});
