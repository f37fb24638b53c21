import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';

import { hasValidCheckCharacter, isWellFormedGstin, normalizeGstin } from '../../lib/domain/gstin';
import { parsePhone } from '../../lib/domain/phone';
import { InputField } from './InputField';
import { useField } from './useField';

const repeatPattern = (pattern, count) => Array(count).fill(pattern);

// Longer than a number, so that a typed 0091 prefix is recognised instead of cut off.
const PHONE_MASK = [...repeatPattern(/\d/, 5), ' ', ...repeatPattern(/\d/, 9)];
const GSTIN_MASK = repeatPattern(/[0-9A-Z]/, 15);

const keepText = (text) => text;
const maskPhone = (text) => formatWithMask({ text, mask: PHONE_MASK });
const parsePhoneText = (text) => parsePhone(text) ?? maskPhone(text).unmasked;
const formatPhoneText = (text) => maskPhone(text).masked;

function parseGstinText(text) {
  const withoutLabel = normalizeGstin(text).replace(/^GST\D*(?=\d)/, '');
  return formatWithMask({ text: withoutLabel, mask: GSTIN_MASK }).unmasked;
}

/** A text field. `parse` and `format` convert between the typed text and the form's string. */
export function TextField({
  control,
  name,
  onValueChange,
  parse = keepText,
  format = keepText,
  ...inputProps
}) {
  const { value, setValue, error, ref } = useField({ control, name, onValueChange });
  return (
    <InputField
      ref={ref}
      error={error}
      value={format(value ?? '')}
      onChangeText={(text) => setValue(parse(text))}
      {...inputProps}
    />
  );
}

/** A mobile number. Its value is the digits without the country code. */
export function PhoneField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.phone')}
      prefix="+91"
      inputMode="tel"
      parse={parsePhoneText}
      format={formatPhoneText}
      {...fieldProps}
    />
  );
}

/** An e-mail address. */
export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

/** A GSTIN, with a warning when its check character is wrong. */
export function GstinField(fieldProps) {
  const { t } = useTranslation();
  const gstin = useWatch({ control: fieldProps.control, name: fieldProps.name }) ?? '';
  const isMistyped = isWellFormedGstin(gstin) && !hasValidCheckCharacter(gstin);
  return (
    <TextField
      label={t('common.gstin')}
      autoCapitalize="characters"
      autoCorrect={false}
      parse={parseGstinText}
      warning={isMistyped ? t('common.validation.gstinMistyped') : undefined}
      {...fieldProps}
    />
  );
}
