import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import { SyncStatePill } from '../../components/sync/SyncStatePill';
import { EmptyState, FloatingButton, List, ListRow, Screen } from '../../components/ui';
import { groupDigits } from '../../lib/domain/money';
import { useRecords } from '../../store/hooks';

/** The account's venues, with the archived ones last. */
export function VenuesScreen({ navigation }) {
  const { t } = useTranslation();
  const venues = sortBy(useRecords().list('venue'), ['archived', ({ name }) => name.toLowerCase()]);

  function renderVenue({ item: venue }) {
    const details = [
      t(`venues.types.${venue.type}`),
      t('venues.guestCapacity', { capacity: groupDigits(venue.capacity) }),
    ];
    return (
      <ListRow
        icon="office-building-outline"
        tone={venue.archived ? 'neutral' : 'primary'}
        title={venue.name}
        subtitle={details.join(' · ')}
        trailing={venue.syncState && <SyncStatePill record={venue} />}
        onPress={() => navigation.navigate('VenueSettings', { venueId: venue.id })}
      />
    );
  }

  return (
    <Screen
      title={t('more.links.Venues')}
      scroll={false}
      floatingButton={
        <FloatingButton label={t('venues.add')} onPress={() => navigation.navigate('AddVenue')} />
      }
    >
      <List
        grouped
        data={venues}
        renderItem={renderVenue}
        getSectionTitle={({ archived }) => (archived ? t('common.archived') : '')}
        empty={
          <EmptyState
            icon="office-building-outline"
            title={t('venues.emptyTitle')}
            message={t('venues.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
