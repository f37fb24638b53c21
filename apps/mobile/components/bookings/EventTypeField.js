import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_TYPES, formatEventType } from '../../lib/domain/bookings';
import { Field, InputField, useField } from '../form';
import { Chip, ChipRow, Stack } from '../ui';

const SUGGESTED_TYPES = Object.values(EVENT_TYPES);

/** An event type: a chip for each suggestion, and Other for free text. */
export function EventTypeField({ control, name, optional }) {
  const { t } = useTranslation();
  const { value, setValue, error, ref } = useField({ control, name });
  const [isOther, setIsOther] = useState(Boolean(value) && !SUGGESTED_TYPES.includes(value));
  // The initial value comes first, so that it is never scrolled out of view.
  const [types] = useState([...new Set([value, ...SUGGESTED_TYPES])]);

  function selectType(type) {
    setIsOther(type === '');
    setValue(type);
  }

  return (
    <Stack>
      <Field label={t('bookings.form.event')} optional={optional}>
        <ChipRow scroll>
          {types
            .filter((type) => SUGGESTED_TYPES.includes(type))
            .map((type) => (
              <Chip
                key={type}
                label={formatEventType(t, type)}
                selected={!isOther && value === type}
                onPress={() => selectType(type)}
              />
            ))}
          <Chip
            label={t('bookings.form.otherEvent')}
            selected={isOther}
            onPress={() => selectType('')}
          />
        </ChipRow>
      </Field>
      {isOther && (
        <InputField
          ref={ref}
          label={t('bookings.form.eventName')}
          value={value}
          error={error}
          onChangeText={setValue}
        />
      )}
    </Stack>
  );
}
