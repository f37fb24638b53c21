import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeBooking, formatSlotLabels } from '../../../components/bookings/bookingText';
import { Button, Chip, ChipRow, Notice, Row, Stack, Text } from '../../../components/ui';
import { getBookingStatus } from '../../../lib/domain/bookings';
import { formatWeekdayDate } from '../../../lib/domain/dateFormat';
import { selectBookingSlots } from '../../../store/bookings';
import { useRecords, useToday } from '../../../store/hooks';

function getAlternativeLabel(t, { kind, slot, venue, placement }) {
  if (kind === 'slot') return t('bookings.conflict.otherSlot', { slot: slot.label });
  return kind === 'venue' ? venue.name : formatWeekdayDate(t, placement.date);
}

/** Names the bookings that take the chosen slots, and offers free alternatives. */
export function ConflictNotice({ slotIds, slotConflicts, alternatives, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { conflicts, needsRelease } = slotConflicts;
  const tone = needsRelease ? 'warning' : 'danger';
  const takenSlots = selectBookingSlots(records, {
    slotIds: slotIds.filter((id) => conflicts.some((booking) => booking.slotIds.includes(id))),
  });
  const title = t('bookings.conflict.title', {
    count: takenSlots.length,
    slots: formatSlotLabels(takenSlots),
  });

  return (
    <Notice tone={tone} title={title}>
      {conflicts.map((booking) => (
        <Row key={booking.id}>
          <Stack grow>
            <Text color={tone}>
              {t(`bookings.conflict.reasons.${getBookingStatus(booking, today)}`, {
                title: describeBooking(t, records, booking).title,
              })}
            </Text>
          </Stack>
          <Button
            compact
            variant="text"
            label={t('common.view')}
            onPress={() => navigation.push('BookingDetail', { bookingId: booking.id })}
          />
        </Row>
      ))}
      <ChipRow>
        {alternatives.map((alternative) => (
          <Chip
            key={JSON.stringify(alternative.placement)}
            label={getAlternativeLabel(t, alternative)}
            onPress={() => onSelect(alternative.placement)}
          />
        ))}
      </ChipRow>
    </Notice>
  );
}
