import { useServices } from '../../lib/services/ServicesContext';
import { useClientConfig } from '../../store/useServerData';
import { useAsyncAction } from '../form';

/** @returns {(() => Promise<void>) | null} Opens the support chat. Null while no link is known. */
export function useSupportChat() {
  const { linking } = useServices();
  const supportUrl = useClientConfig()?.supportUrl;
  const { run } = useAsyncAction(() => linking.openUrl(supportUrl));
  return supportUrl ? run : null;
}
