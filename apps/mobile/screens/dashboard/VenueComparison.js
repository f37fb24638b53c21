import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '../../components/bookings/bookingText';
import { ListCard, ListRow, ProgressBar, SectionHeader } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { getMonthKey } from '../../lib/domain/dates';
import { formatRupees } from '../../lib/domain/money';
import { selectMonthBookingCount, selectMonthOccupancy } from '../../store/dashboard';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectCollectedPaise } from '../../store/payments';
import { spacing } from '../../theme';

/** This month's bookings, share of slots booked and collections, venue by venue. */
export function VenueComparison({ venues }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const { selectVenue } = useVenueSelection();

  return (
    <>
      <SectionHeader title={t('dashboard.venues.title')} />
      <ListCard>
        {venues.map(({ id, name }) => {
          const occupancy = selectMonthOccupancy(records, id, today);
          const share = t('dashboard.venues.occupancy', { percent: Math.round(occupancy * 100) });
          const count = selectMonthBookingCount(records, [id], today);
          return (
            <View key={id} style={styles.venue}>
              <ListRow
                title={name}
                subtitle={joinFacts([t('dashboard.venues.bookings', { count }), share])}
                value={
                  can('reports.read') &&
                  formatRupees(selectCollectedPaise(records, [id], getMonthKey(today)))
                }
                onPress={() => selectVenue(id)}
              />
              <ProgressBar tone="primary" label={share} progress={occupancy} />
            </View>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  venue: { paddingBottom: spacing.lg },
});
