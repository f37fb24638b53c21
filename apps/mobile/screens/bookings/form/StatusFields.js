import { useTranslation } from 'react-i18next';

import { ChipsField, DateField, TextField } from '../../../components/form';
import { usePermissions, useToday } from '../../../store/hooks';

const NEW_STATUSES = ['tentative', 'confirmed'];

/** Whether a new booking is a hold or confirmed, the end of a hold, and the note. */
export function StatusFields({ control, draft, isNew }) {
  const { t } = useTranslation();
  const today = useToday();
  const { can } = usePermissions();
  return (
    <>
      {isNew && can('booking.confirm') && (
        <ChipsField
          control={control}
          name="status"
          label={t('bookings.form.status')}
          options={NEW_STATUSES.map((value) => ({ value, label: t(`bookings.statuses.${value}`) }))}
        />
      )}
      {draft.status === 'tentative' && draft.date >= today && (
        <DateField
          optional
          control={control}
          name="holdUntil"
          label={t('bookings.form.holdUntil')}
          placeholder={t('bookings.form.noHoldEnd')}
          minimumDate={today}
          maximumDate={draft.date}
        />
      )}
      <TextField optional multiline control={control} name="note" label={t('common.note')} />
    </>
  );
}
