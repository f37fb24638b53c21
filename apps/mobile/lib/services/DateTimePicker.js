import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { useTheme } from '../../theme';
import { fromPickerDate, getMinuteOfDay, toPickerDate } from '../domain/dates';

const padTwoDigits = (number) => String(number).padStart(2, '0');

const CONVERTERS = {
  date: { toNative: toPickerDate, fromNative: fromPickerDate },
  time: {
    toNative: (time) => new Date(2000, 0, 1, 0, getMinuteOfDay(time)),
    fromNative: (date) => `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`,
  },
};

// iOS displays the nearest allowed date without reporting it, so Done would return the other one.
function clampValue(value, minimum, maximum) {
  if (minimum && value < minimum) return minimum;
  return maximum && value > maximum ? maximum : value;
}

/**
 * The system's picker, open while it is mounted. Values are `YYYY-MM-DD` for the mode `date`, and
 * `HH:MM` for `time`.
 */
export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { toNative, fromNative } = CONVERTERS[mode];
  const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
  return (
    <Picker
      mode={mode}
      title={title}
      value={toNative(clampValue(value, minimumDate, maximumDate))}
      minimumDate={minimumDate ? toNative(minimumDate) : undefined}
      maximumDate={maximumDate ? toNative(maximumDate) : undefined}
      onConfirm={(date) => onConfirm(fromNative(date))}
      onDismiss={onDismiss}
    />
  );
}

function AndroidPicker({ title, onConfirm, ...pickerProps }) {
  const { t } = useTranslation();
  // The library reopens its dialog, losing the selection, whenever a callback's identity changes.
  const [initialProps] = useState({
    ...pickerProps,
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.cancel') },
    onValueChange: (_event, date) => onConfirm(date),
  });
  return <NativeDateTimePicker {...initialProps} />;
}

function IosPicker({ title, value, onConfirm, onDismiss, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <NativeDateTimePicker
          {...pickerProps}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          locale={`${i18n.language}-IN`}
          accentColor={colors.primary}
          value={date}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          style={styles.picker}
        />
        <Dialog.Actions>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
          <Button onPress={() => onConfirm(date)}>{t('common.done')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 12 },
  picker: { alignSelf: 'center' },
});
