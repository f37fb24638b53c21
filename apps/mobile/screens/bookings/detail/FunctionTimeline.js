import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingStatusPill, getBookingTone } from '../../../components/bookings/BookingStatusPill';
import { describeBooking, joinFacts } from '../../../components/bookings/bookingText';
import { Card, ListRow, Row, SectionHeader, Stack, Text } from '../../../components/ui';
import { formatEventType, getParentBookingId } from '../../../lib/domain/bookings';
import { formatShortWeekday } from '../../../lib/domain/dateFormat';
import { useRecords, useToday } from '../../../store/hooks';
import { spacing, useTheme } from '../../../theme';
import { useCanAddFunction } from './useCanAddFunction';

/** A wedding's functions in order. The open one has a filled dot, and a tap opens another. */
export function FunctionTimeline({ booking, functions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const canAddFunction = useCanAddFunction(booking, functions);

  return (
    <>
      <SectionHeader
        title={t('bookings.functions.title')}
        actionIcon="plus"
        actionLabel={canAddFunction && t('bookings.functions.add')}
        onAction={() =>
          navigation.push('BookingForm', { parentBookingId: getParentBookingId(booking) })
        }
      />
      <Card padded={false} style={styles.card}>
        {functions.map((item, index) => {
          const { venueName, slotLabels } = describeBooking(t, records, item);
          return (
            <Row key={item.id} gap="md" align="stretch">
              <TimelineMarker
                isCurrent={item.id === booking.id}
                isFirst={index === 0}
                isLast={index === functions.length - 1}
              />
              <Stack grow>
                <ListRow
                  date={item.date}
                  tone={getBookingTone(item, today)}
                  title={formatEventType(t, item.eventType)}
                  subtitle={joinFacts([formatShortWeekday(t, item.date), slotLabels])}
                  trailing={<BookingStatusPill booking={item} />}
                  onPress={() => navigation.setParams({ bookingId: item.id })}
                >
                  <Text variant="caption">{venueName}</Text>
                </ListRow>
              </Stack>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

function TimelineMarker({ isCurrent, isFirst, isLast }) {
  const { colors } = useTheme();
  const line = { backgroundColor: colors.chipOutline };
  const dot = isCurrent
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.inputOutline };
  return (
    <View style={styles.marker}>
      <View style={[styles.line, !isFirst && line]} />
      <View style={[styles.dot, dot]} />
      <View style={[styles.line, !isLast && line]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
