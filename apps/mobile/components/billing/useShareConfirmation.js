import { useTranslation } from 'react-i18next';

import { buildConfirmationDocument } from '../../lib/documents/confirmationDocument';
import { selectConfirmation } from '../../store/confirmation';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { useSharing } from '../sharing/useSharing';
import { buildConfirmationMessage } from './messages';
import { useStatement } from './useStatement';

/**
 * Returns a function that sends a booking's confirmation to its customer, as a PDF with a summary.
 * @param {string} bookingId
 * @returns {(() => Promise<void>) | undefined} Undefined when the member cannot see its prices.
 */
export function useShareConfirmation(bookingId) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const statement = useStatement(bookingId);
  const { sharePdf } = useSharing();
  if (!statement) return undefined;

  return () => {
    const confirmation = selectConfirmation(records, bookingId, {
      today,
      canSeePayments: can('payment.read'),
    });
    const { phone } = statement.bill.customer;
    const message = buildConfirmationMessage(t, statement, confirmation);
    return sharePdf(buildConfirmationDocument(confirmation), { phone, message });
  };
}
