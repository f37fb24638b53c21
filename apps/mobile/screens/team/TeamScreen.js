import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, List, ListCard, ListRow, Screen } from '../../components/ui';
import { useRecords } from '../../store/hooks';
import { getMemberStatus, selectTeam } from '../../store/team';
import { MemberRow } from './MemberRow';

/** The account's members and invitations. */
export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const members = selectTeam(useRecords());
  const hasStaff = members.length > 1;
  const openInvitation = () => navigation.navigate('MemberForm');

  return (
    <Screen
      title={t('more.links.Team')}
      scroll={false}
      floatingButton={
        hasStaff && <FloatingButton label={t('team.invite')} onPress={openInvitation} />
      }
    >
      <List
        grouped
        data={hasStaff ? members : []}
        getSectionTitle={(member) => t(`team.statuses.${getMemberStatus(member)}`)}
        renderItem={({ item }) => <MemberRow member={item} />}
        header={
          <ListCard>
            <ListRow
              icon="shield-key-outline"
              title={t('team.permissionsTitle')}
              subtitle={t('team.permissionsSubtitle')}
              onPress={() => navigation.navigate('RolePermissions')}
            />
          </ListCard>
        }
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
            actionLabel={t('team.invite')}
            onAction={openInvitation}
          />
        }
      />
    </Screen>
  );
}
