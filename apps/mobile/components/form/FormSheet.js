import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../ui';
import { useGuardedClose } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

/** A short form in a sheet. It closes after `onSave`, unless that returns false or fails. */
export function FormSheet({ form, onSave, onClose, submitLabel, destructive, ...sheetProps }) {
  const { t } = useTranslation();
  const handleClose = useGuardedClose(form, onClose);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const result = await onSave(values);
    if (result !== false) onClose();
    return result;
  });
  return (
    <Sheet
      {...sheetProps}
      onClose={handleClose}
      footer={
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('common.save')}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    />
  );
}
