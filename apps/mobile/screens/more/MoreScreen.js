import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Screen, SectionHeader, Stack } from '../../components/ui';
import { usePermissions } from '../../store/hooks';
import { AccountCard } from './AccountCard';

const PRICE_PERMISSIONS = ['booking.write', 'enquiry.write', 'payment.read'];

/** The links of each section. A link is shown to the owner, and to a member with one of `requires`. */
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
    { route: 'Import', icon: 'file-import-outline', requires: ['booking.confirm'] },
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
  const { canAny, isOwner } = usePermissions();
  const isPermitted = ({ requires }) => !requires || isOwner || canAny(requires);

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
