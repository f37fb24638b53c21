import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatEventType } from '../../lib/domain/bookings';
import { formatDate } from '../../lib/domain/dateFormat';
import { formatLostReason, isEnquiryOpen } from '../../lib/domain/enquiries';
import { formatRupees, groupDigits } from '../../lib/domain/money';
import { useRecords } from '../../store/hooks';
import { AuspiciousDateNames } from '../bookings/AuspiciousDateNames';
import { joinFacts } from '../bookings/bookingText';
import { DateAvailability } from '../bookings/DateAvailability';
import { Card, Divider, Row, Stack, Stat, Text } from '../ui';
import { FollowUpLabel } from './FollowUpLabel';
import { StagePill } from './StagePill';

/** What the caller asked for, and whether their date is free. */
export function EnquirySummary({ enquiry }) {
  const { t } = useTranslation();
  const { venueId, eventDate, eventType, guests, budgetPaise, source, note } = enquiry;
  const venue = useRecords().get('venue', venueId);
  const facts = [
    [t('common.date'), eventDate && formatDate(t, eventDate)],
    [t('enquiries.guests'), guests && groupDigits(guests)],
    [t('enquiries.budget'), budgetPaise && formatRupees(budgetPaise)],
    [t('enquiries.source'), t(`enquiries.sources.${source}`)],
    [
      t('enquiries.lostReason'),
      enquiry.stage === 'lost' && formatLostReason(t, enquiry.lostReason),
    ],
  ].filter(([, value]) => value);

  return (
    <Card>
      <Row wrap align="flex-start">
        <Stack gap="xs" style={styles.heading}>
          <Text variant="section" color="text">
            {joinFacts([eventType && formatEventType(t, eventType), venue?.name])}
          </Text>
          <FollowUpLabel enquiry={enquiry} />
        </Stack>
        <StagePill enquiry={enquiry} />
      </Row>
      <Row wrap gap="md" align="flex-start">
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Stat label={label} value={value} variant="bodyStrong" />
          </View>
        ))}
      </Row>
      {eventDate ? <AuspiciousDateNames date={eventDate} venueId={venueId} /> : null}
      {eventDate && isEnquiryOpen(enquiry) ? (
        <DateAvailability date={eventDate} venueId={venueId} />
      ) : null}
      {note ? (
        <>
          <Divider />
          <Text>{note}</Text>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexBasis: 180 },
  fact: { minWidth: '46%', maxWidth: '100%' },
});
