import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatShortMonthName } from '../../lib/domain/dateFormat';
import { splitDate } from '../../lib/domain/dates';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The day and month of a `YYYY-MM-DD` date on a tile. */
export function DateBadge({ date, tone = 'primary' }) {
  const { t } = useTranslation();
  return (
    <IconTile tone={tone}>
      <Text variant="amount" color={tone} style={styles.day}>
        {splitDate(date).day}
      </Text>
      <Text variant="small" color={tone} style={styles.month}>
        {formatShortMonthName(t, date)}
      </Text>
    </IconTile>
  );
}

const styles = StyleSheet.create({
  day: { fontSize: 16, lineHeight: 20 },
  month: { textTransform: 'uppercase' },
});
