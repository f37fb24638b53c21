import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBillingAttention } from '../../components/billing/useBillingAttention';
import { describeBooking, joinFacts } from '../../components/bookings/bookingText';
import { ListCard, ListRow, SectionHeader, Text } from '../../components/ui';
import { formatShortDate } from '../../lib/domain/dateFormat';
import { selectConflicts, selectEndingHolds } from '../../store/dashboard';
import { selectDueFollowUps } from '../../store/enquiries';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

const MAX_NAMED_COUNT = 3;

function describeEvent({ t, records, today }, booking) {
  const { title, slotLabels } = describeBooking(t, records, booking);
  return joinFacts([title, formatShortDate(t, booking.date, today), slotLabels]);
}

function listConflictRows(context) {
  const { t, records, navigation } = context;
  const conflict = { icon: 'alert-circle-outline', tone: 'danger' };
  return [
    ...selectConflicts(records, 'booking').map((booking) => ({
      ...conflict,
      key: booking.id,
      title: t('dashboard.attention.bookingConflict'),
      subtitle: describeEvent(context, booking),
      onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
    })),
    ...selectConflicts(records, 'roomAssignment').map(({ id, roomId }) => ({
      ...conflict,
      key: id,
      title: t('dashboard.attention.roomConflict', { number: records.get('room', roomId)?.number }),
      onPress: () => navigation.navigate('SyncChanges'),
    })),
  ];
}

function getHoldTitle({ t, today }, { holdUntil }) {
  if (holdUntil < today) return t('bookings.statuses.expired');
  return holdUntil === today
    ? t('dashboard.attention.holdEndsToday')
    : t('dashboard.attention.holdEndsTomorrow');
}

function listHoldRows(context) {
  const { t, records, navigation, venueIds, today } = context;
  const holds = selectEndingHolds(records, venueIds, today);
  const row = { icon: 'timer-sand', tone: 'warning' };
  if (holds.length > MAX_NAMED_COUNT) {
    const title = t('dashboard.attention.holds', { count: holds.length });
    const onPress = () => navigation.navigate('Bookings', { filter: 'tentative' });
    return [{ ...row, key: 'holds', title, onPress }];
  }
  return holds.map((booking) => ({
    ...row,
    key: booking.id,
    tone: booking.holdUntil < today ? 'danger' : row.tone,
    title: getHoldTitle(context, booking),
    subtitle: describeEvent(context, booking),
    onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
  }));
}

function listFollowUpRows({ t, records, navigation, venueIds, today }) {
  const enquiries = selectDueFollowUps(records, venueIds, today);
  if (enquiries.length === 0) return [];
  const names = enquiries
    .slice(0, MAX_NAMED_COUNT)
    .map(({ customerId }) => records.get('customer', customerId)?.name);
  const row = {
    key: 'followUps',
    icon: 'phone-outline',
    title: t('dashboard.attention.followUps', { count: enquiries.length }),
    children: (
      <Text variant="caption" numberOfLines={1}>
        {names.join(', ')}
      </Text>
    ),
    onPress: () =>
      enquiries.length === 1
        ? navigation.navigate('EnquiryDetail', { enquiryId: enquiries[0].id })
        : navigation.navigate('Enquiries', { stage: 'open' }),
  };
  return [row];
}

/** Conflicts, ending holds, follow-ups and money that the member can act on, most urgent first. */
export function AttentionSection({ venueIds }) {
  const { t } = useTranslation();
  const { can, canAny } = usePermissions();
  const context = {
    t,
    venueIds,
    navigation: useNavigation(),
    records: useRecords(),
    today: useToday(),
  };
  const billingRows = useBillingAttention();
  const rows = [
    ...listConflictRows(context),
    ...(canAny(['booking.write', 'booking.confirm']) ? listHoldRows(context) : []),
    ...(can('enquiry.write') ? listFollowUpRows(context) : []),
    ...billingRows,
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('dashboard.attention.title')} />
      <ListCard>
        {rows.map(({ key, ...rowProps }) => (
          <ListRow key={key} {...rowProps} />
        ))}
      </ListCard>
    </>
  );
}
