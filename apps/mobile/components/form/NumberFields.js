import { useState } from 'react';

import { formatAmount, groupDigits, PAISE_PER_RUPEE, parseRupees } from '../../lib/domain/money';
import { InputField } from './InputField';
import { useField } from './useField';

const MAX_WHOLE_DIGITS = 9;

function parseAmountText(text) {
  const paise = parseRupees(text);
  if (paise === null) return null;
  const typedDecimals = /\d(\.\d{0,2})\D*$/.exec(`0${text}`)?.[1] ?? '';
  return { value: paise, text: groupDigits(Math.floor(paise / PAISE_PER_RUPEE)) + typedDecimals };
}

function parseNumberText(text, decimalCount) {
  const digits = text.replace(/[\s,]/g, '').replace(/^\./, '0.');
  const decimalsPattern = decimalCount > 0 ? `(\\.\\d{0,${decimalCount}})?` : '';
  const isNumber = new RegExp(`^\\d{1,${MAX_WHOLE_DIGITS}}${decimalsPattern}$`).test(digits);
  return isNumber ? { value: Number(digits), text: digits } : null;
}

/** Keeps partial text such as `12.` on screen, and ignores a key that would make it no number. */
function NumericField({ control, name, onValueChange, parse, format, ...inputProps }) {
  const { value, setValue, error, ref } = useField({ control, name, onValueChange });
  const [typed, setTyped] = useState(null);
  const formattedValue = typeof value === 'number' ? format(value) : '';

  function handleChangeText(text) {
    const parsed = text.trim() === '' ? { value: null, text: '' } : parse(text);
    if (!parsed) return;
    setTyped(parsed);
    setValue(parsed.value);
  }

  return (
    <InputField
      ref={ref}
      error={error}
      selectTextOnFocus={typed === null && formattedValue !== ''}
      value={typed && typed.value === value ? typed.text : formattedValue}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}

/** An amount in rupees. Its value is paise, or null when empty. */
export function AmountField(fieldProps) {
  return (
    <NumericField
      prefix="₹"
      inputMode="decimal"
      parse={parseAmountText}
      format={formatAmount}
      {...fieldProps}
    />
  );
}

/** A number with at most `decimals` decimals. Its value is null when empty. */
export function NumberField({ decimals = 0, ...fieldProps }) {
  return (
    <NumericField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      parse={(text) => parseNumberText(text, decimals)}
      format={String}
      {...fieldProps}
    />
  );
}
