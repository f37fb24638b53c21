import { useTranslation } from 'react-i18next';

import { useServices } from '../../lib/services/ServicesContext';
import { useAsyncAction } from '../form';
import { useSharing } from '../sharing/useSharing';

/** Returns the actions that dial a customer and open their WhatsApp chat with a greeting. */
export function useContactActions(customer) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { sendText } = useSharing();
  const { run: dialNumber } = useAsyncAction(() => linking.openUrl(`tel:+91${customer.phone}`));
  const openChat = () => sendText(customer.phone, t('customers.greeting', { name: customer.name }));
  return { dialNumber, openChat };
}
