import { isRejected } from '../../lib/domain/syncState';

const APPEARANCES = {
  payment: { icon: 'receipt-text-outline', tone: 'success' },
  refund: { icon: 'cash-refund', tone: 'warning' },
  deposit: { icon: 'shield-lock-outline', tone: 'primary' },
  deposit_refund: { icon: 'cash-refund', tone: 'primary' },
  deposit_applied: { icon: 'shield-check-outline', tone: 'success' },
};

/**
 * Returns the icon and tone of a payment.
 * @param {import('../../lib/api/schema').components['schemas']['Payment']} payment
 * @returns {{ icon: string, tone: string }}
 */
export function getPaymentAppearance(payment) {
  if (isRejected(payment)) return { icon: 'alert-circle-outline', tone: 'danger' };
  return payment.voidedAt ? { icon: 'cancel', tone: 'neutral' } : APPEARANCES[payment.kind];
}
