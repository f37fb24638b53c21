import { formatRupees } from '../../lib/domain/money';
import { amountSchema, withMessage } from '../../lib/i18n/validation';

/**
 * Builds the schema of an amount that is returned or applied out of a deposit.
 * @param {number} depositHeldPaise
 * @returns {import('zod').ZodNumber}
 */
export function buildDepositAmountSchema(depositHeldPaise) {
  const message = withMessage('payments.errors.aboveDeposit', {
    amount: formatRupees(depositHeldPaise),
  });
  return amountSchema.max(depositHeldPaise, message);
}
