import { useTranslation } from 'react-i18next';

import { NoBookingsState } from '../../components/bookings/NoBookingsState';
import { FloatingButton, Screen } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { selectHasBookings } from '../../store/bookingList';
import { usePermissions, useRecords } from '../../store/hooks';
import { AttentionSection } from './AttentionSection';
import { CountTiles } from './CountTiles';
import { DashboardHero } from './DashboardHero';
import { TodaySection, UpcomingSection } from './EventSections';
import { VenueComparison } from './VenueComparison';

/** Home: the day's figures and events, and what needs the member's attention. */
export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { can } = usePermissions();
  const { venueIds, venues } = useVenueSelection();
  const hasBookings = selectHasBookings(records, venueIds);
  const addButton = (
    <FloatingButton
      label={t('bookings.newBooking')}
      onPress={() => navigation.navigate('BookingForm')}
    />
  );

  return (
    <Screen
      refreshable
      hero={<DashboardHero />}
      floatingButton={hasBookings && can('booking.write') && addButton}
    >
      <CountTiles venueIds={venueIds} />
      {hasBookings && <TodaySection venueIds={venueIds} />}
      <AttentionSection venueIds={venueIds} />
      {hasBookings ? <UpcomingSection venueIds={venueIds} /> : <NoBookingsState />}
      {hasBookings && venueIds.length > 1 && <VenueComparison venues={venues} />}
    </Screen>
  );
}
