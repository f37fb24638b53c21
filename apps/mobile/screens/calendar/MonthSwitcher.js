import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  Icon,
  IconButton,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
  useIsNarrow,
} from '../../components/ui';
import { formatMonth, formatShortMonthName } from '../../lib/domain/dateFormat';
import { addMonths, getMonthKey, splitDate } from '../../lib/domain/dates';
import { useToday } from '../../store/hooks';
import { sizes, spacing } from '../../theme';

const PICKER_YEAR_COUNT = 3;

/** Steps through months, or jumps to one from a sheet. */
export function MonthSwitcher({ monthKey, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(addMonths(monthKey, -1))}
      />
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.title}>
        <Text variant="section" align="center" style={styles.titleText}>
          {formatMonth(t, monthKey)}
        </Text>
        <Icon name="menu-down" color="heading" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(addMonths(monthKey, 1))}
      />
      {isPickerOpen && (
        <MonthPicker value={monthKey} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}

function MonthPicker({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const monthWidth = useIsNarrow() ? '50%' : '33.33%';
  const currentMonthKey = getMonthKey(useToday());
  const { year: currentYear } = splitDate(currentMonthKey);
  const years = Array.from({ length: PICKER_YEAR_COUNT }, (_, index) => currentYear + index);

  function selectMonth(monthKey) {
    onChange(monthKey);
    onClose();
  }

  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <ChipRow>
        <Chip
          icon="calendar-today"
          label={t('bookings.filters.month')}
          onPress={() => selectMonth(currentMonthKey)}
        />
      </ChipRow>
      {years.map((year) => (
        <Stack key={year} gap="sm">
          <Text variant="label">{year}</Text>
          <View style={styles.months}>
            {Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index)).map((key) => (
              <View key={key} style={[styles.month, { width: monthWidth }]}>
                <Chip
                  label={formatShortMonthName(t, key)}
                  aria-label={formatMonth(t, key)}
                  selected={key === value}
                  onPress={() => selectMonth(key)}
                />
              </View>
            ))}
          </View>
        </Stack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  month: { paddingHorizontal: spacing.xs },
  titleText: { flexShrink: 1 },
});
