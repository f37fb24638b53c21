import { KeyboardController } from 'react-native-keyboard-controller';

import { Input } from '../ui';
import { Field } from './Field';

const focusNextInput = () => KeyboardController.setFocusTo('next');

/** A labelled text input. Its return key moves to the next input, or calls `onSubmit`. */
export function InputField({ label, optional, error, warning, hint, onSubmit, ...inputProps }) {
  const returnKeyProps = {
    enterKeyHint: onSubmit ? 'done' : 'next',
    submitBehavior: onSubmit ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: () => (onSubmit ?? focusNextInput)(),
  };
  return (
    <Field label={label} optional={optional} error={error} warning={warning} hint={hint}>
      <Input
        label={label}
        hasError={Boolean(error)}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
    </Field>
  );
}
