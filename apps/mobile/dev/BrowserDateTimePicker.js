import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';

import { Button, Sheet } from '../components/ui';
import { fontFamilies, radii, spacing, useTheme } from '../theme';

/** Stands in for the system's date and time picker. */
export function BrowserDateTimePicker({
  mode,
  title,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
  ...props
}) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [value, setValue] = useState(props.value);
  const isInRange = value !== '' && !(value < minimumDate) && !(value > maximumDate);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button label={t('common.done')} disabled={!isInRange} onPress={() => onConfirm(value)} />
      }
    >
      <input
        type={mode}
        aria-label={`Picked ${mode}`}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: spacing.md,
          font: `16px ${fontFamilies.regular}`,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          background: colors.surface,
          border: `1px solid ${colors.inputOutline}`,
          borderRadius: radii.input,
        }}
      />
      {mode === 'date' && (
        <Calendar
          showSixWeeks
          initialDate={props.value}
          minDate={minimumDate}
          maxDate={maximumDate}
          markedDates={{ [value]: { selected: true } }}
          onDayPress={({ dateString }) => onConfirm(dateString)}
          theme={getCalendarTheme(colors)}
        />
      )}
    </Sheet>
  );
}

function getCalendarTheme(colors) {
  return {
    calendarBackground: colors.surface,
    arrowColor: colors.primary,
    dayTextColor: colors.text,
    monthTextColor: colors.heading,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textDisabledColor: colors.inputOutline,
    textSectionTitleColor: colors.secondaryText,
    todayTextColor: colors.primary,
    textDayFontFamily: fontFamilies.regular,
    textDayHeaderFontFamily: fontFamilies.medium,
    textMonthFontFamily: fontFamilies.semiBold,
  };
}
