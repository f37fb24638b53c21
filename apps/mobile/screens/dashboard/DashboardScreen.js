import { NewBookingButton } from '../../components/bookings/NewBookingButton';
import { NoBookingsState } from '../../components/bookings/NoBookingsState';
import { NoVenueState } from '../../components/bookings/NoVenueState';
import { Screen, useIsNarrow } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { selectHasBookings } from '../../store/bookingList';
import { usePermissions, useRecords } from '../../store/hooks';
import { AttentionSection } from './AttentionSection';
import { CountTiles } from './CountTiles';
import { DashboardHero } from './DashboardHero';
import { TodaySection, UpcomingSection } from './EventSections';
import { VenueComparison } from './VenueComparison';

/** Home: the day's figures and events, and what needs the member's attention. */
export function DashboardScreen() {
  const records = useRecords();
  const { can } = usePermissions();
  const { venueIds, venues } = useVenueSelection();
  const hasBookings = selectHasBookings(records, venueIds);
  // In a narrow window the counts would push the empty state's button below the fold.
  const isNarrow = useIsNarrow();

  if (venues.length === 0) {
    return (
      <Screen refreshable hero={<DashboardHero />}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <Screen
      refreshable
      hero={<DashboardHero />}
      floatingButton={hasBookings && can('booking.write') && <NewBookingButton />}
    >
      {!hasBookings && isNarrow && <NoBookingsState compact />}
      <CountTiles venueIds={venueIds} />
      {hasBookings && <TodaySection venueIds={venueIds} />}
      <AttentionSection venueIds={venueIds} />
      {hasBookings && <UpcomingSection venueIds={venueIds} />}
      {!hasBookings && !isNarrow && <NoBookingsState />}
      {hasBookings && venueIds.length > 1 && <VenueComparison venues={venues} />}
    </Screen>
  );
}
