import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AUSPICIOUS_ICONS } from '../../components/bookings/AuspiciousDateNames';
import { Icon, Pill, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { DATE_STATUS_TONES } from './DayCell';

/** Explains the month grid's colours and markers. */
export function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center" style={styles.legend}>
      <Row wrap justify="center" gap="xs" style={styles.group}>
        {Object.entries(DATE_STATUS_TONES).map(([status, tone]) => (
          <Pill key={status} tone={tone} label={t(`calendar.statuses.${status}`)} />
        ))}
      </Row>
      <Row wrap justify="center" gap="md" style={styles.group}>
        <Row gap="xs">
          <Icon name={AUSPICIOUS_ICONS.muhurtam} size={14} color="auspicious" />
          <Text variant="caption">{t('calendar.muhurat')}</Text>
        </Row>
        <Row gap="xs">
          <Icon name={AUSPICIOUS_ICONS.festival} size={14} color="auspicious" />
          <Text variant="caption">{t('calendar.festival')}</Text>
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { padding: spacing.md },
  group: { maxWidth: '100%' },
});
