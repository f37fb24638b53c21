import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** The state of a member who has no venue, as when their only one is archived. */
export function NoVenueState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="office-building-outline"
      title={t('venues.emptyTitle')}
      message={t('bookings.empty.noVenue')}
    />
  );
}
