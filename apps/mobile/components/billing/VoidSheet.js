import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { nameSchema } from '../../lib/i18n/validation';
import { FormSheet, TextField, useAppForm } from '../form';

const schema = z.object({ reason: nameSchema });

/** Asks why an invoice or payment is voided, and passes the reason to `onVoid`. */
export function VoidSheet({ title, message, onVoid, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({ schema, defaultValues: { reason: '' } });
  return (
    <FormSheet
      destructive
      form={form}
      title={title}
      subtitle={message}
      submitLabel={title}
      onSave={({ reason }) => onVoid(reason)}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('payments.reason')} />
    </FormSheet>
  );
}
