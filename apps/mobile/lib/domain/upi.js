import { PAISE_PER_RUPEE } from './money';

// UPI apps reject long names and notes.
const MAX_TEXT_LENGTH = 50;

function encodeText(text) {
  return encodeURIComponent([...text].slice(0, MAX_TEXT_LENGTH).join(''));
}

/**
 * Builds the link that a UPI app reads from a QR code. Without an amount, the payer types one.
 * @param {{ upiId: string, payeeName: string, amountPaise?: number, note: string }} request
 * @returns {string}
 */
export function buildUpiLink({ upiId, payeeName, amountPaise, note }) {
  const amount = amountPaise ? `&am=${(amountPaise / PAISE_PER_RUPEE).toFixed(2)}` : '';
  return `upi://pay?pa=${upiId}&pn=${encodeText(payeeName)}${amount}&cu=INR&tn=${encodeText(note)}`;
}
