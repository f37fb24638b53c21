import { useController } from 'react-hook-form';

/**
 * Binds a control to a form's field.
 * @param {{ control: object, name: string, onValueChange?: (value: any) => void }} options
 * @returns {{ value: any, setValue: Function, error?: string, ref: Function }} `ref` lets the form
 *   focus the first invalid input.
 */
export function useField({ control, name, onValueChange }) {
  const { field, fieldState } = useController({ control, name });

  function setValue(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return { value: field.value, setValue, error: fieldState.error?.message, ref: field.ref };
}
