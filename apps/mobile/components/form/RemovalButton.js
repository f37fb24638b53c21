import { useNavigation } from '@react-navigation/native';

import { useActions } from '../../store/hooks';
import { Button, useConfirm } from '../ui';
import { leaveRemovedForm } from './leaveRemovedForm';
import { useAsyncAction } from './useAsyncAction';

/** Removes the record that `form` edits, after a confirmation, and leaves the screen. */
export function RemovalButton({ form, label, title, message, buildChanges }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { saveMutation } = useActions();
  const { run, isRunning } = useAsyncAction(async () => {
    if (!(await confirm({ title, message, confirmLabel: label, destructive: true }))) return;
    await saveMutation(buildChanges());
    leaveRemovedForm(form, navigation);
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
