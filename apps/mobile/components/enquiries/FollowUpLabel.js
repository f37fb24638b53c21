import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatShortDate } from '../../lib/domain/dateFormat';
import { countDaysBetween } from '../../lib/domain/dates';
import { getFollowUpStatus } from '../../lib/domain/enquiries';
import { useToday } from '../../store/hooks';
import { Icon, Row, Text } from '../ui';

const STATUS_COLORS = { overdue: 'danger', today: 'warning', upcoming: 'secondaryText' };

/** Says when to call an open enquiry back. */
export function FollowUpLabel({ enquiry }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getFollowUpStatus(enquiry, today);
  if (!status) return null;

  const labels = {
    overdue: t('enquiries.followUp.overdue', {
      count: countDaysBetween(enquiry.followUpOn, today),
    }),
    today: t('enquiries.followUp.today'),
    upcoming: t('enquiries.followUp.upcoming', {
      date: formatShortDate(t, enquiry.followUpOn, today),
    }),
  };
  return (
    <Row gap="xs">
      <Icon name="clock-outline" size={14} color={STATUS_COLORS[status]} />
      <Text variant="captionStrong" color={STATUS_COLORS[status]} style={styles.label}>
        {labels[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
