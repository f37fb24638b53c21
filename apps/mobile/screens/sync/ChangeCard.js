import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Pill, Row, Stack, Text } from '../../components/ui';
import { getErrorKey } from '../../lib/api/errors';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatDate, formatTimestamp } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { formatPaymentMode } from '../../lib/domain/payments';
import { useRecords } from '../../store/hooks';
import { selectChangeSubject } from '../../store/syncChanges';
import { spacing } from '../../theme';
import { RejectionActions } from './RejectionActions';

const ICONS = {
  booking: 'calendar-outline',
  payment: 'currency-inr',
  roomAssignment: 'bed-outline',
  cateringOrder: 'silverware-fork-knife',
  enquiry: 'phone-in-talk-outline',
  customer: 'account-outline',
  venue: 'office-building-outline',
  slot: 'clock-outline',
  member: 'account-group-outline',
  rolePermission: 'shield-key-outline',
};

function formatName(t, entity, { record, booking, customer }) {
  if (booking?.eventType) return formatBookingTitle(t, booking, customer);
  if (entity === 'rolePermission') return t(`team.roles.${record.role}`);
  return customer?.name || record.name || record.label || record.number;
}

/** A new payment lists what someone else would need to record it again. */
function listDetails(t, { entity, operation }, { record }) {
  if (entity === 'booking') return [record.date && formatDate(t, record.date)];
  if (entity !== 'payment' || operation !== 'create') return [];
  return [formatPaymentMode(t, record), formatDate(t, record.paidOn), record.reference];
}

/** One queued mutation: what it is about, and what holds it up. */
export function ChangeCard({ syncChange }) {
  const { t } = useTranslation();
  const { change, state, rejection, savedAt, paymentPaise } = syncChange;
  const subject = selectChangeSubject(useRecords(), change);
  const kind = t(`sync.subjects.${change.entity}`);
  const name = formatName(t, change.entity, subject);

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        icon={ICONS[change.entity] ?? 'pencil-outline'}
        tone={rejection ? 'danger' : 'primary'}
        title={name || kind}
        subtitle={[name && kind, ...listDetails(t, change, subject)].filter(Boolean).join(' · ')}
        value={paymentPaise > 0 ? formatRupees(paymentPaise) : undefined}
      >
        <Text variant="caption">
          {t(`sync.operations.${change.operation}`, { time: formatTimestamp(t, savedAt) })}
        </Text>
        {state === 'blocked' && (
          <Text variant="captionStrong" color="warning">
            {t('sync.states.blocked')}
          </Text>
        )}
      </ListRow>
      {rejection && (
        <Stack gap="xs" style={styles.rejection}>
          <Row wrap>
            <Pill tone="danger" label={t(`sync.states.${state}`)} />
            <Text color="danger" style={styles.reason}>
              {t(getErrorKey(rejection))}
            </Text>
          </Row>
          <RejectionActions syncChange={syncChange} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  reason: { flexShrink: 1 },
  rejection: { paddingBottom: spacing.sm },
});
