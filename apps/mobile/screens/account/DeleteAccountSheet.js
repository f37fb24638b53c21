import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField, useAppForm } from '../../components/form';
import { Notice } from '../../components/ui';
import { useActions } from '../../store/hooks';

/** Deletes the account once the owner has typed its `name`. */
export function DeleteAccountSheet({ name, onClose }) {
  const { t } = useTranslation();
  const { deleteAccount } = useActions();
  const form = useAppForm({
    schema: z.object({
      typedName: z
        .string()
        .refine((text) => text.trim() === name.trim(), 'account.delete.mismatch'),
    }),
    defaultValues: { typedName: '' },
  });
  return (
    <FormSheet
      destructive
      form={form}
      title={t('account.delete.title')}
      submitLabel={t('account.delete.submit')}
      onSave={() => deleteAccount(name)}
      onClose={onClose}
    >
      <Notice tone="danger" icon="alert-outline" message={t('account.delete.message', { name })} />
      <TextField
        control={form.control}
        name="typedName"
        label={t('account.delete.label', { name })}
        autoCorrect={false}
      />
    </FormSheet>
  );
}
