import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Text } from '../../components/ui';
import { getMonthKey } from '../../lib/domain/dates';
import { selectMonthCells } from '../../store/calendar';
import { useRecords, useToday } from '../../store/hooks';
import { DayCell } from './DayCell';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** One month's dates, coloured by the availability of the slots of `venues`. */
export function MonthGrid({ venues, monthKey, selectedDate, onMonthChange, onSelectDate }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const markedDates = mapValues(selectMonthCells(records, venues, monthKey), (cell, date) => ({
    ...cell,
    isCombined: venues.length > 1,
    isToday: date === today,
    isSelected: date === selectedDate,
  }));

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INDEXES.map((index) => (
          <Text
            key={index}
            variant="small"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.weekday}
          >
            {t(`dates.narrowWeekdays.${index}`)}
          </Text>
        ))}
      </View>
      <Calendar
        // The library reads `current` only when it mounts.
        key={monthKey}
        current={`${monthKey}-01`}
        hideExtraDays
        enableSwipeMonths
        style={styles.grid}
        headerStyle={styles.hidden}
        theme={CALENDAR_THEME}
        markedDates={markedDates}
        dayComponent={DayCell}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        onMonthChange={({ dateString }) => onMonthChange(getMonthKey(dateString))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: 2 },
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  hidden: { display: 'none' },
});
