import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Input } from '../ui';
import { Field } from './Field';
import { useField } from './useField';

/** Text that is one of `options`, chosen as a chip, or typed after choosing "Other". */
export function PresetField({ control, name, label, options }) {
  const { t } = useTranslation();
  const { value, setValue, error } = useField({ control, name });
  const [isTyping, setIsTyping] = useState(
    value !== '' && !options.some((option) => option.value === value),
  );

  function handleChoice(choice) {
    setIsTyping(choice === '');
    setValue(choice);
  }

  return (
    <Field label={label} error={error}>
      <ChipGroup options={options} value={isTyping ? null : value} onChange={handleChoice}>
        <Chip label={t('menu.other')} selected={isTyping} onPress={() => handleChoice('')} />
      </ChipGroup>
      {isTyping && (
        <Input
          autoFocus={value === ''}
          label={label}
          hasError={Boolean(error)}
          value={value}
          onChangeText={setValue}
        />
      )}
    </Field>
  );
}
