import { useMemo } from 'react';

import { canAccessVenue } from '../../lib/domain/permissions';
import { useAppStore, useMember } from '../../store/hooks';
import { useVenueSelection } from '../venues';

/**
 * Returns the venues whose money a screen shows. An archived venue cannot be chosen, so its money
 * counts whenever the choice covers every other venue.
 * @returns {string[]}
 */
export function useMoneyVenueIds() {
  const { venueIds, venues } = useVenueSelection();
  const allVenues = useAppStore(({ records }) => records.list('venue'));
  const member = useMember();
  return useMemo(() => {
    if (venueIds.length < venues.length) return venueIds;
    const archivedVenues = allVenues.filter(
      ({ id, archived }) => archived && canAccessVenue(member, id),
    );
    return [...venueIds, ...archivedVenues.map(({ id }) => id)];
  }, [venueIds, venues, allVenues, member]);
}
