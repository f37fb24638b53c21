import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Screen, SectionHeader, Stack } from '../../components/ui';
import { IMPORT_PERMISSIONS } from '../../lib/domain/imports';
import { PRICE_PERMISSIONS } from '../../lib/domain/permissions';
import { usePermissions } from '../../store/hooks';
import { AccountCard } from './AccountCard';

/** The links of each section. A member other than the owner needs one of `requires` and all of `requiresAll`. */
const SECTIONS = {
  work: [
    { route: 'Bookings', icon: 'calendar-check-outline' },
    { route: 'DateFinder', icon: 'calendar-search' },
    { route: 'EventSheet', icon: 'clipboard-text-outline' },
    { route: 'Customers', icon: 'account-heart-outline', requires: PRICE_PERMISSIONS },
    { route: 'Rooms', icon: 'bed-outline' },
    { route: 'Menu', icon: 'silverware-fork-knife' },
    { route: 'Packages', icon: 'gift-outline', requires: PRICE_PERMISSIONS },
  ],
  business: [
    { route: 'Reports', icon: 'chart-box-outline', requires: ['reports.read'] },
    { route: 'Team', icon: 'account-group-outline', requires: [] },
    { route: 'Venues', icon: 'office-building-outline', requires: ['settings.write'] },
    { route: 'Import', icon: 'file-import-outline', requiresAll: IMPORT_PERMISSIONS },
  ],
  app: [
    { route: 'Settings', icon: 'cog-outline' },
    { route: 'SyncChanges', icon: 'cloud-sync-outline' },
    { route: 'Help', icon: 'help-circle-outline' },
  ],
};

/** Links to everything that has no tab. */
export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { can, canAny, isOwner } = usePermissions();
  const isPermitted = ({ requires, requiresAll = [] }) =>
    isOwner || ((!requires || canAny(requires)) && requiresAll.every(can));

  return (
    <Screen title={t('common.tabs.More')} refreshable>
      <AccountCard />
      {Object.entries(SECTIONS).map(([sectionName, links]) =>
        links.some(isPermitted) ? (
          <Stack key={sectionName}>
            <SectionHeader title={t(`more.sections.${sectionName}`)} />
            <ListCard>
              {links.filter(isPermitted).map(({ route, icon }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`more.links.${route}`)}
                  aria-label={t(`more.links.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListCard>
          </Stack>
        ) : null,
      )}
    </Screen>
  );
}
