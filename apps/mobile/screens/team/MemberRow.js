import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncStatePill } from '../../components/sync/SyncStatePill';
import { IconButton, ListRow } from '../../components/ui';
import { useRecords } from '../../store/hooks';
import { listPermittedVenues } from '../../store/member';
import { getMemberStatus } from '../../store/team';
import { formatMemberName } from './memberText';
import { useInvitationSharing } from './useInvitationSharing';

const ROLE_ICONS = {
  owner: 'crown-outline',
  manager: 'account-tie-outline',
  accountant: 'calculator-variant-outline',
  frontdesk: 'phone-in-talk-outline',
  staff: 'account-outline',
};
const STATUS_TONES = { active: 'primary', invited: 'warning', revoked: 'neutral' };

function describeVenues(t, venues, member) {
  if (member.role === 'owner') return t('venues.all');
  const ownVenues = listPermittedVenues(venues, member);
  if (ownVenues.length === 1) return ownVenues[0].name;
  return t('team.venueCount', { count: ownVenues.length });
}

/** A member with their role and venues. An open invitation can be shared from here. */
export function MemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const venues = useRecords().list('venue');
  const shareInvitation = useInvitationSharing();
  const status = getMemberStatus(member);
  const name = formatMemberName(member);
  return (
    <ListRow
      icon={ROLE_ICONS[member.role]}
      tone={STATUS_TONES[status]}
      title={name}
      subtitle={[t(`team.roles.${member.role}`), describeVenues(t, venues, member)].join(' · ')}
      trailing={member.syncState && <SyncStatePill record={member} />}
      onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
      action={
        status === 'invited' && (
          <IconButton
            icon="whatsapp"
            color="primary"
            label={t('team.shareInvitation', { name })}
            onPress={() => shareInvitation(member)}
          />
        )
      }
    />
  );
}
