import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STATES } from '../../lib/domain/states';
import { ChipGroup, OptionPicker, SwitchRow } from '../ui';
import { Field } from './Field';
import { PickerField } from './PickerField';
import { useField } from './useField';

/** A drop-down that belongs to no form. `options` are those of `OptionPicker`. */
export function Select({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionPicker
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** One of `options`, chosen in a sheet. */
export function SelectField({ control, name, onValueChange, ...selectProps }) {
  const { value, setValue, error } = useField({ control, name, onValueChange });
  return <Select value={value} onChange={setValue} error={error} {...selectProps} />;
}

/** A GST state code. */
export function StateField(fieldProps) {
  const { t } = useTranslation();
  const options = STATES.map(({ code }) => ({ value: code, label: t(`states.${code}`) }));
  return (
    <SelectField label={t('common.state')} options={sortBy(options, 'label')} {...fieldProps} />
  );
}

/** One of `options` as chips, or with `multiple` an array of them. */
export function ChipsField({ control, name, onValueChange, label, optional, hint, ...groupProps }) {
  const { value, setValue, error } = useField({ control, name, onValueChange });
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <ChipGroup value={value} onChange={setValue} {...groupProps} />
    </Field>
  );
}

/** A boolean. */
export function SwitchField({ control, name, onValueChange, ...switchProps }) {
  const { value, setValue } = useField({ control, name, onValueChange });
  return <SwitchRow value={Boolean(value)} onChange={setValue} {...switchProps} />;
}
