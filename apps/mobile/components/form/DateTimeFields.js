import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '../../lib/domain/dateFormat';
import { getToday } from '../../lib/domain/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { PickerField } from './PickerField';
import { useField } from './useField';

const DEFAULT_TIME = '12:00';

function DateTimeField({ control, name, onValueChange, format, pickerProps, ...fieldProps }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { value, setValue, error } = useField({ control, name, onValueChange });
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    setValue(pickedValue);
  }

  return (
    <>
      <PickerField
        text={value && format(t, value)}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.optional ? () => setValue(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={fieldProps.label}
          value={value || pickerProps.value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `YYYY-MM-DD` date. An `optional` one can be cleared to null. */
export function DateField({ minimumDate, maximumDate, ...fieldProps }) {
  const { clock } = useServices();
  const pickerProps = { mode: 'date', value: getToday(clock.now()), minimumDate, maximumDate };
  return (
    <DateTimeField
      icon="calendar-blank-outline"
      format={formatDate}
      pickerProps={pickerProps}
      {...fieldProps}
    />
  );
}

/** An `HH:MM` time. */
export function TimeField(fieldProps) {
  const pickerProps = { mode: 'time', value: DEFAULT_TIME };
  return (
    <DateTimeField icon={null} format={formatTime} pickerProps={pickerProps} {...fieldProps} />
  );
}
