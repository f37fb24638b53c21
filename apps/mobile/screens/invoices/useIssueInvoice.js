import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { isConnectionError } from '../../lib/api/errors';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions } from '../../store/hooks';
import { useRequestId } from './useRequestId';

/**
 * Issues the invoice that `draft` shows. The queue is pushed first, and the server refuses any other
 * total.
 * @param {import('../../lib/domain/balance').Bill} bill
 * @param {Partial<import('../../lib/api/schema').components['schemas']['Invoice']>} draft
 * @returns {{ run: () => Promise<void>, isRunning: boolean }}
 */
export function useIssueInvoice(bill, { bookingId, placeOfSupply, grandTotal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, snackbar } = useServices();
  const { api, syncNow, refresh, hasUnappliedChanges } = useActions();
  const id = useRequestId();

  async function issueInvoice() {
    await syncNow();
    const billedRecords = [bill.booking, bill.customer, ...bill.functions, ...bill.lineItems];
    if (hasUnappliedChanges(billedRecords.map((record) => record.id))) {
      snackbar.show(t('invoices.unsynced'), {
        actionLabel: t('common.view'),
        onAction: () => navigation.navigate('SyncChanges'),
      });
      return;
    }
    const { number } = await api.invoices.issueInvoice({
      id,
      bookingId,
      placeOfSupply,
      expectedGrandTotal: grandTotal,
    });
    await refresh();
    haptics.notifySuccess();
    snackbar.show(t('invoices.issued', { number }));
  }

  return useAsyncAction(async () => {
    try {
      await issueInvoice();
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      snackbar.show(t('invoices.needsConnection'));
    }
  });
}
