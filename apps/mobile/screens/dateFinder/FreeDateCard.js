import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AUSPICIOUS_ICONS } from '../../components/bookings/AuspiciousDateNames';
import { joinFacts } from '../../components/bookings/bookingText';
import { Button, Card, Pill, Row, Stack, Text } from '../../components/ui';
import { formatWeekdayDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { usePermissions, useToday } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

const COLLAPSED_OFFER_COUNT = 6;

/** A date with its free slots and their prices. Hold opens the booking form on one. */
export function FreeDateCard({ freeDate: { date, isMuhurat, offers }, guests, showsVenue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const dateText = formatWeekdayDate(t, date, useToday());
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [date]);
  const shownOffers = isExpanded ? offers : offers.slice(0, COLLAPSED_OFFER_COUNT);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Text variant="section">{dateText}</Text>
        {isMuhurat && (
          <Pill tone="auspicious" icon={AUSPICIOUS_ICONS.muhurtam} label={t('calendar.muhurat')} />
        )}
      </Row>
      {shownOffers.map(({ venue, slot, ratePaise }) => (
        <Row key={slot.id} style={styles.offer}>
          <Stack grow style={styles.labels}>
            <Text variant="chip">
              {joinFacts([slot.label, ratePaise && formatRupees(ratePaise)])}
            </Text>
            {showsVenue && <Text variant="caption">{venue.name}</Text>}
          </Stack>
          {can('booking.write') && (
            <Button
              compact
              variant="secondary"
              label={t('dateFinder.hold')}
              aria-label={[t('dateFinder.hold'), dateText, slot.label, venue.name].join(', ')}
              onPress={() =>
                navigation.navigate('BookingForm', {
                  venueId: venue.id,
                  date,
                  slotIds: [slot.id],
                  guests,
                })
              }
            />
          )}
        </Row>
      ))}
      {shownOffers.length < offers.length && (
        <Button
          compact
          variant="text"
          label={t('dateFinder.moreSlots', { count: offers.length - shownOffers.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  offer: { minHeight: sizes.tile },
  labels: { gap: 0 },
});
