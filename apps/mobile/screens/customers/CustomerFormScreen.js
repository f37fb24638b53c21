import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { customerSchema } from '../../components/customers/customerSchema';
import {
  GstinField,
  PhoneField,
  StateField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, NotPermittedState, Screen } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { buildCustomerValues } from '../../lib/domain/customers';
import { getGstinStateCode, isWellFormedGstin } from '../../lib/domain/gstin';
import { getFieldRules } from '../../lib/domain/limits';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { CUSTOMER_CREATE_PERMISSIONS } from './customerPermissions';

const schema = customerSchema.omit({ id: true }).extend({
  stateCode: z.string(),
  address: z.string().trim().max(getFieldRules('customer', 'address').maxLength),
});

/** Adds or edits a customer. An accountant changes only the billing details. */
export function CustomerFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { canAny } = usePermissions();
  const { saveMutation, createId } = useActions();
  const { venue } = useVenueSelection({ allowAll: false });
  const records = useRecords();
  const [customer] = useState(() => records.get('customer', route.params.customerId));
  const form = useAppForm({
    schema,
    defaultValues: {
      ...buildCustomerValues(customer),
      stateCode: (customer ?? venue)?.stateCode ?? null,
      address: customer?.address ?? '',
    },
  });
  const { control } = form;
  const phone = useWatch({ control, name: 'phone' });
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (customer) {
      await saveMutation([buildUpdate('customer', customer, values)]);
      navigation.goBack();
    } else {
      const customerId = createId();
      await saveMutation([buildCreate('customer', customerId, values)]);
      navigation.replace('CustomerDetail', { customerId });
    }
  });

  function takeStateFromGstin(gstin) {
    const stateCode = isWellFormedGstin(gstin) && getGstinStateCode(gstin);
    if (stateCode) form.setValue('stateCode', stateCode, { shouldDirty: true });
  }

  const canCreate = canAny(CUSTOMER_CREATE_PERMISSIONS);
  if (!customer && !canCreate) {
    return (
      <Screen title={t('customers.add')}>
        <NotPermittedState />
      </Screen>
    );
  }

  const samePhoneCustomer = records
    .listBy('customer', 'phone', phone)
    .find(({ id }) => id !== customer?.id);
  return (
    <Screen
      title={customer ? t('customers.editTitle') : t('customers.add')}
      leading="close"
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!customer}
      />
      {canCreate && (
        <PhoneField
          control={control}
          name="phone"
          warning={
            !isSubmitting &&
            samePhoneCustomer &&
            t('customers.samePhone', { name: samePhoneCustomer.name })
          }
        />
      )}
      <GstinField optional control={control} name="gstin" onValueChange={takeStateFromGstin} />
      <StateField control={control} name="stateCode" />
      <TextField
        optional
        multiline
        control={control}
        name="address"
        label={t('customers.address')}
      />
    </Screen>
  );
}
