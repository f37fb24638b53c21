import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipsField, DateField, FormSheet, TextField, useAppForm } from '../../components/form';
import { nameSchema } from '../../lib/i18n/validation';
import { buildCreate } from '../../lib/sync/changes';
import { useActions } from '../../store/hooks';

const schema = z.object({ date: z.string(), kind: z.string(), name: nameSchema });

/** Adds a muhurat or festival of the account's own. */
export function AuspiciousDateSheet({ initialDate, onSaved, onClose }) {
  const { t } = useTranslation();
  const { saveMutation, createId } = useActions();
  const form = useAppForm({
    schema,
    defaultValues: { date: initialDate, kind: 'muhurtam', name: '' },
  });
  const kindOptions = [
    { value: 'muhurtam', label: t('calendar.muhurat') },
    { value: 'festival', label: t('calendar.festival') },
  ];

  async function saveDate(values) {
    await saveMutation([buildCreate('auspiciousDate', createId(), values)]);
    onSaved(values.date);
  }

  return (
    <FormSheet form={form} title={t('calendar.auspicious.add')} onSave={saveDate} onClose={onClose}>
      <ChipsField
        control={form.control}
        name="kind"
        options={kindOptions}
        hint={t('calendar.auspicious.rateHint')}
      />
      <DateField control={form.control} name="date" label={t('common.date')} />
      <TextField control={form.control} name="name" label={t('common.name')} />
    </FormSheet>
  );
}
