import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getGstinStateCode, isWellFormedGstin } from '../../lib/domain/gstin';
import { spacing } from '../../theme';
import { GstinField, StateField } from '../form';
import { Button } from '../ui';

/** A new customer's state and GSTIN, shown on demand. A complete GSTIN sets the state. */
export function CustomerBillingFields({ form, venueStateCode }) {
  const { t } = useTranslation();
  const { control } = form;
  const stateCode = useWatch({ control, name: 'customer.stateCode' });
  const setStateCode = (code) => form.setValue('customer.stateCode', code);

  function handleGstinChange(gstin) {
    const gstinStateCode = isWellFormedGstin(gstin) && getGstinStateCode(gstin);
    if (gstinStateCode) setStateCode(gstinStateCode);
  }

  if (!stateCode) {
    return (
      <Button
        compact
        variant="text"
        icon="plus"
        label={t('bookings.customer.addBilling')}
        onPress={() => setStateCode(venueStateCode)}
        style={styles.link}
      />
    );
  }
  return (
    <>
      <GstinField
        optional
        control={control}
        name="customer.gstin"
        onValueChange={handleGstinChange}
      />
      <StateField control={control} name="customer.stateCode" />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
