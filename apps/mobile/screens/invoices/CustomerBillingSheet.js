import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, GstinField, StateField, TextField, useAppForm } from '../../components/form';
import { getGstinStateCode } from '../../lib/domain/gstin';
import { allowBlank, gstinSchema, nameSchema } from '../../lib/i18n/validation';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions } from '../../store/hooks';
import { addressSchema } from './billingDetailsSchema';

const schema = z.object({
  name: nameSchema,
  address: addressSchema,
  gstin: allowBlank(gstinSchema),
  stateCode: z.string(),
});

/** Corrects the name, address, GSTIN and state that a customer's invoice shows. */
export function CustomerBillingSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const { name, address, gstin, stateCode } = customer;
  const form = useAppForm({
    schema,
    defaultValues: { name, address, gstin: gstin ?? '', stateCode },
  });
  const { control } = form;

  function handleGstinChange(text) {
    const gstinStateCode = getGstinStateCode(text);
    if (gstinStateCode) form.setValue('stateCode', gstinStateCode);
  }

  return (
    <FormSheet
      form={form}
      title={t('invoices.customerDetails')}
      onSave={(values) => saveMutation([buildUpdate('customer', customer, values)])}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField multiline control={control} name="address" label={t('invoices.address')} />
      <GstinField optional control={control} onValueChange={handleGstinChange} name="gstin" />
      <StateField control={control} name="stateCode" />
    </FormSheet>
  );
}
