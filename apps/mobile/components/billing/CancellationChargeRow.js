import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatRupees } from '../../lib/domain/money';
import { nonNegativeAmountSchema } from '../../lib/i18n/validation';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions } from '../../store/hooks';
import { AmountField, FormSheet, useAppForm } from '../form';
import { ListRow } from '../ui';

const schema = z.object({ chargePaise: nonNegativeAmountSchema.nullable() });

function CancellationChargeSheet({ booking, onSaved, onClose }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const form = useAppForm({
    schema,
    defaultValues: { chargePaise: booking.cancellationChargePaise || null },
  });

  async function saveCharge({ chargePaise }) {
    const cancellationChargePaise = chargePaise ?? 0;
    await saveMutation([buildUpdate('booking', booking, { cancellationChargePaise })]);
    onSaved?.(cancellationChargePaise);
  }

  return (
    <FormSheet
      form={form}
      title={t('payments.cancellation.charge')}
      onSave={saveCharge}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="chargePaise"
        label={t('payments.cancellation.charge')}
        hint={t('payments.cancellation.hint')}
      />
    </FormSheet>
  );
}

/** A cancelled booking's charge, which a member who may cancel can change. */
export function CancellationChargeRow({ booking, onSaved }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = can('booking.confirm');
  const chargePaise = booking.cancellationChargePaise;
  return (
    <>
      <ListRow
        icon="calendar-remove-outline"
        tone="neutral"
        title={t('payments.cancellation.charge')}
        subtitle={chargePaise > 0 ? formatRupees(chargePaise) : t('common.none')}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <CancellationChargeSheet
          booking={booking}
          onSaved={onSaved}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
