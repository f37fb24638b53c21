import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListCard, Row, StatTile, Text, Touchable, useIsNarrow } from '../../components/ui';
import { ENQUIRY_READ_PERMISSIONS } from '../../lib/domain/enquiries';
import { groupDigits } from '../../lib/domain/money';
import { selectEventsOnDate, selectMonthBookingCount } from '../../store/dashboard';
import { selectOpenEnquiryCount } from '../../store/enquiries';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

function useDashboardCounts(venueIds) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { canAny } = usePermissions();
  const events = selectEventsOnDate(records, venueIds, today);

  return [
    {
      icon: 'party-popper',
      label: t('dashboard.eventsToday'),
      value: groupDigits(events.length),
      onPress: () => navigation.navigate('Bookings', { filter: 'today' }),
    },
    {
      icon: 'calendar-check-outline',
      label: t('bookings.filters.month'),
      value: groupDigits(selectMonthBookingCount(records, venueIds, today)),
      onPress: () => navigation.navigate('Bookings', { filter: 'month' }),
    },
    canAny(ENQUIRY_READ_PERMISSIONS)
      ? {
          icon: 'phone-in-talk-outline',
          label: t('dashboard.openEnquiries'),
          value: groupDigits(selectOpenEnquiryCount(records, venueIds)),
          onPress: () => navigation.navigate('Enquiries', { stage: 'open' }),
        }
      : {
          icon: 'account-group-outline',
          label: t('dashboard.guestsToday'),
          value: groupDigits(sumBy(events, 'guests')),
          onPress: () => navigation.navigate('EventSheet', { date: today }),
        },
  ];
}

/**
 * Three counts, each opening its list: tiles in a row, or rows in a narrow window. A role without
 * enquiries gets today's guests instead.
 */
export function CountTiles({ venueIds }) {
  const counts = useDashboardCounts(venueIds);
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return (
      <ListCard>
        {counts.map((count) => (
          <CountRow key={count.icon} {...count} />
        ))}
      </ListCard>
    );
  }
  return (
    <Row align="stretch">
      {counts.map((count) => (
        <View key={count.icon} style={styles.tile}>
          <StatTile {...count} />
        </View>
      ))}
    </Row>
  );
}

function CountRow({ icon, label, value, onPress }) {
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} color="primary" />
      <Text style={styles.label}>{label}</Text>
      <Text variant="amount">{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '29%' },
  label: { flex: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
