import { NotFoundState, Screen } from '../../components/ui';
import { useRecords } from '../../store/hooks';

/** Gives a screen the `venue` that its route's `venueId` names, or shows that it is gone. */
export function withVenue(VenueScreen) {
  return function VenueRoute({ route, navigation }) {
    const venue = useRecords().get('venue', route.params.venueId);
    if (venue) return <VenueScreen venue={venue} navigation={navigation} />;
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  };
}
