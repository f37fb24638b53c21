import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listEventSections } from '../../lib/documents/sheetContent';
import { formatGuests } from '../../lib/domain/bookings';
import { spacing } from '../../theme';
import { Card, Divider, Row, Stack, Text } from '../ui';
import { EventHeading } from './EventHeading';

/** A card for each of `events`, with what staff must arrange for it. */
export function EventSheet({ events }) {
  const { t } = useTranslation();
  return events.map((event) => (
    <Card key={event.booking.id} style={styles.card}>
      <EventHeading event={event} summary={formatGuests(t, event.booking.guests)} />
      {listEventSections(t, event).map(({ heading, rows }) => (
        <Fragment key={heading}>
          <Divider />
          <Stack gap="sm" style={styles.section}>
            <Text role="heading" variant="label">
              {heading}
            </Text>
            {rows.map(({ label, value }, rowIndex) => (
              <Row key={rowIndex} accessible align="flex-start">
                <Text style={styles.label}>{label}</Text>
                {value ? <Text variant="bodyStrong">{value}</Text> : null}
              </Row>
            ))}
          </Stack>
        </Fragment>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  section: { paddingVertical: spacing.md },
  label: { flex: 1 },
});
