import { useTranslation } from 'react-i18next';

import { useSharing } from '../../components/sharing/useSharing';
import { useAccount } from '../../store/hooks';
import { formatMemberContact } from './memberText';

/** @returns {(member: object) => Promise<void>} Tells an invited person on WhatsApp how to join. */
export function useInvitationSharing() {
  const { t } = useTranslation();
  const account = useAccount();
  const { sendText } = useSharing();
  return (member) =>
    sendText(
      member.phone,
      t('team.invitationText', {
        name: member.name,
        account: account.name,
        role: t(`team.roles.${member.role}`),
        contact: formatMemberContact(member),
      }),
    );
}
