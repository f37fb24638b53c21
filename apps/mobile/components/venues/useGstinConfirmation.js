import { useTranslation } from 'react-i18next';

import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatDate } from '../../lib/domain/dateFormat';
import { useRecords } from '../../store/hooks';
import { selectGstinMismatches } from '../../store/venues';
import { useConfirm } from '../ui';

const MAX_NAMED_WEDDINGS = 3;

/**
 * Returns a function that asks before a new GSTIN for `venue` leaves a wedding with two of them.
 * @param {{ id: string, gstin?: string | null }} venue The venue as its form loaded it.
 * @returns {(gstin: string | null) => Promise<boolean>} Resolves to whether `gstin` may be saved.
 */
export function useGstinConfirmation(venue) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const records = useRecords();

  function describeWedding(booking) {
    const title = formatBookingTitle(t, booking, records.get('customer', booking.customerId));
    return `${title} · ${formatDate(t, booking.date)}`;
  }

  return async function confirmGstin(gstin) {
    if (gstin === (venue.gstin ?? null)) return true;
    const weddings = selectGstinMismatches(records, venue.id, gstin);
    if (weddings.length === 0) return true;
    return confirm({
      title: t('venues.gstinChange.title'),
      message: [
        t('venues.gstinChange.message', { count: weddings.length }),
        weddings.slice(0, MAX_NAMED_WEDDINGS).map(describeWedding).join('\n'),
      ].join('\n\n'),
      confirmLabel: t('venues.gstinChange.action'),
    });
  };
}
