import { useMemo } from 'react';

import { useAppStore, usePermittedVenues } from '../../store/hooks';
import { usePreferences } from '../../store/preferences';

/**
 * Reads the venue that screens show, which is kept across screens and restarts.
 * @param {{ allowAll?: boolean }} [options] Without `allowAll`, the first venue stands in for all.
 * @returns {object} `venue` and `venueId` (undefined and null for all venues), the `venueIds` to
 *   show, the `venues` to choose from, and `selectVenue(venueId | null)`.
 */
export function useVenueSelection({ allowAll = true } = {}) {
  const venues = usePermittedVenues();
  const accountId = useAppStore((state) => state.session?.accountId);
  const { preferences, updatePreferences } = usePreferences();
  const { venueIdByAccount } = preferences;

  const chosenVenue = venues.find(({ id }) => id === venueIdByAccount[accountId]);
  const venue = chosenVenue ?? (allowAll && venues.length > 1 ? undefined : venues[0]);
  const venueId = venue?.id ?? null;
  const venueIds = useMemo(
    () => (venueId ? [venueId] : venues.map(({ id }) => id)),
    [venueId, venues],
  );

  function selectVenue(selectedId) {
    return updatePreferences({
      venueIdByAccount: { ...venueIdByAccount, [accountId]: selectedId },
    });
  }

  return { venue, venueId, venueIds, venues, selectVenue };
}
