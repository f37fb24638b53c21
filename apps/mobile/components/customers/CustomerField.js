import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildCustomerValues } from '../../lib/domain/customers';
import { preventWrap } from '../../lib/domain/lineBreaks';
import { formatPhone } from '../../lib/domain/phone';
import { selectCustomerSuggestions } from '../../store/customers';
import { useRecords } from '../../store/hooks';
import { PhoneField, TextField } from '../form';
import { ListCard, ListRow, Stack } from '../ui';
import { CustomerBillingFields } from './CustomerBillingFields';
import { SelectedCustomer } from './SelectedCustomer';

/**
 * Finds a saved customer, or takes a new one, in the form's `customer` value (`customerSchema`).
 * With `venueStateCode` it also offers the state and GSTIN. `isLocked` keeps the saved customer.
 */
export function CustomerField({ form, venueStateCode, isLocked, autoFocus }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { control } = form;
  const { id, name, phone } = useWatch({ control, name: 'customer' });
  const suggestions = useMemo(
    () => (id ? [] : selectCustomerSuggestions(records, { name, phone })),
    [records, id, name, phone],
  );

  function setCustomer(customer) {
    form.setValue('customer', buildCustomerValues(customer), { shouldDirty: true });
    form.clearErrors('customer');
  }

  if (id) {
    return (
      <SelectedCustomer
        name={name}
        phone={phone}
        onClear={isLocked ? undefined : () => setCustomer()}
      />
    );
  }
  return (
    <Stack>
      <TextField
        control={control}
        name="customer.name"
        label={t('bookings.customer.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <PhoneField control={control} name="customer.phone" />
      <ListCard>
        {suggestions.map((customer) => (
          <ListRow
            key={customer.id}
            title={customer.name}
            subtitle={t('bookings.customer.known', {
              phone: preventWrap(formatPhone(customer.phone)),
            })}
            value={t('bookings.customer.use')}
            valueColor="primary"
            onPress={() => setCustomer(customer)}
          />
        ))}
      </ListCard>
      {venueStateCode && <CustomerBillingFields form={form} venueStateCode={venueStateCode} />}
    </Stack>
  );
}
