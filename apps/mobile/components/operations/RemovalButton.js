import { useNavigation } from '@react-navigation/native';

import { useActions } from '../../store/hooks';
import { useAsyncAction } from '../form';
import { Button, useConfirm } from '../ui';

/** Removes the record that `form` edits, after a confirmation, and leaves the screen. */
export function RemovalButton({ form, label, title, message, buildChanges }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { saveMutation } = useActions();
  const { run, isRunning } = useAsyncAction(async () => {
    if (!(await confirm({ title, message, confirmLabel: label, destructive: true }))) return;
    // Unsaved edits go with the record, so the discard guard has nothing to ask about.
    form.reset();
    await saveMutation(buildChanges());
    navigation.goBack();
  });
  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={label}
      loading={isRunning}
      onPress={run}
    />
  );
}
