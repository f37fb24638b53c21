import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BillRow } from '../../components/billing/BillRow';
import { DUE_TONES, formatUrgency } from '../../components/billing/dueText';
import { buildReminderMessage } from '../../components/billing/messages';
import { useSharing } from '../../components/sharing/useSharing';
import { Icon, IconButton, Pill, Row, Text, Touchable, useIsNarrow } from '../../components/ui';
import { calculateDuePaise, createDueClassifier } from '../../lib/domain/instalments';
import { formatRupees } from '../../lib/domain/money';
import { selectStatement } from '../../store/billing';
import { useRecords, useToday } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

function RemindButton({ amount, label, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.remind}>
      <Text variant="bodyStrong">{amount}</Text>
      <Row gap="xs">
        <Icon name="whatsapp" size={16} color="primary" />
        <Text variant="captionStrong" color="primary" style={styles.label}>
          {t('payments.remind')}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A booking with a balance, dated by its next instalment, with a WhatsApp reminder. */
export function DueRow({ item }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { sendText } = useSharing();
  const { bookingId, dueOn, balancePaise, paidPaise, totalPaise, creditedPaise } = item;
  const statement = selectStatement(useRecords(), bookingId);
  if (!statement) return null;

  const { customer } = statement.bill;
  const amount = formatRupees(balancePaise);
  const duePaise = calculateDuePaise(statement.schedule, today);
  const instalmentText =
    duePaise < balancePaise && t('payments.nextInstalment', { amount: formatRupees(duePaise) });
  const progressText = t('payments.paidOfTotal', {
    paid: formatRupees(paidPaise),
    total: formatRupees(totalPaise - creditedPaise),
  });
  const details = [formatUrgency(t, dueOn, today), instalmentText].filter(Boolean);
  const remindProps = {
    label: t('payments.remindLabel', { name: customer.name, amount }),
    onPress: () => sendText(customer.phone, buildReminderMessage(t, statement, today)),
  };
  return (
    <BillRow
      bookingId={bookingId}
      date={dueOn}
      tone={DUE_TONES[createDueClassifier(today)(dueOn)]}
      subtitle={details.join(' · ') || progressText}
      value={isNarrow ? amount : undefined}
      action={
        isNarrow ? (
          <IconButton icon="whatsapp" color="primary" {...remindProps} />
        ) : (
          <RemindButton amount={amount} {...remindProps} />
        )
      }
    >
      {item.isTentative && <Pill tone="warning" label={t('bookings.statuses.tentative')} />}
      {item.isCancelled && <Pill tone="neutral" label={t('bookings.statuses.cancelled')} />}
    </BillRow>
  );
}

const styles = StyleSheet.create({
  remind: {
    minHeight: sizes.touchTarget,
    maxWidth: '50%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  label: { flexShrink: 1 },
});
