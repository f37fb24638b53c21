/** The English names of the payment modes, as documents show them. */
const MODE_LABELS = {
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
  bank_transfer: 'Bank transfer',
  cheque: 'Cheque',
};

/**
 * Names how a payment was made. An applied deposit moves no new money, so its mode is not shown.
 * @param {import('../api/schema').components['schemas']['Payment']} payment
 * @returns {string}
 */
export function formatPaymentMode({ kind, mode }) {
  return kind === 'deposit_applied' ? 'Security deposit' : MODE_LABELS[mode];
}
