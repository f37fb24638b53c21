import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  GstinField,
  SwitchField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, NotFoundState, Notice, Screen } from '../../components/ui';
import { useGstinConfirmation } from '../../components/venues/useGstinConfirmation';
import { getFinancialYear } from '../../lib/domain/dates';
import { getGstinStateCode } from '../../lib/domain/gstin';
import { getNextInvoiceSeq } from '../../lib/domain/invoice';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useRecords, useToday } from '../../store/hooks';
import { buildBillingDetailsSchema } from './billingDetailsSchema';
import { NumberingFields } from './NumberingFields';

function BillingDetailsForm({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveMutation } = useActions();
  const canEditAll = usePermissions().can('settings.write');
  const financialYear = getFinancialYear(useToday());
  const [loaded] = useState({ ...venue, nextInvoiceSeq: getNextInvoiceSeq(venue, financialYear) });
  const otherVenues = useRecords()
    .list('venue')
    .filter(({ id }) => id !== venue.id);
  const form = useAppForm({
    schema: buildBillingDetailsSchema({
      nextInvoiceSeq: loaded.nextInvoiceSeq,
      otherPrefixes: otherVenues.map(({ invoicePrefix }) => invoicePrefix),
      requiredStateCode: canEditAll || loaded.gstin ? undefined : loaded.stateCode,
    }),
    defaultValues: loaded,
  });
  const { control } = form;
  const [gstin, chargesGst] = useWatch({ control, name: ['gstin', 'chargesGst'] });
  const stateCode = (gstin !== loaded.gstin && getGstinStateCode(gstin ?? '')) || loaded.stateCode;
  const stateHint = t('invoices.details.otherState', { state: t(`states.${stateCode}`) });
  const buildFieldProps = (name) => ({ control, name, editable: canEditAll || !loaded[name] });
  const confirmGstin = useGstinConfirmation(loaded);
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (!(await confirmGstin(values.gstin))) return false;
    await saveMutation([buildUpdate('venue', loaded, { ...values, stateCode })]);
    navigation.goBack();
    return true;
  });

  return (
    <Screen
      leading="close"
      title={t('invoices.details.title')}
      subtitle={venue.name}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      {!canEditAll && (
        <Notice icon="information-outline" message={t('invoices.details.ownerOnly')} />
      )}
      <TextField
        {...buildFieldProps('legalName')}
        label={t('invoices.details.legalName')}
        placeholder={venue.name}
      />
      <TextField {...buildFieldProps('address')} multiline label={t('invoices.address')} />
      <GstinField
        {...buildFieldProps('gstin')}
        optional
        hint={canEditAll && stateCode !== loaded.stateCode ? stateHint : undefined}
      />
      <TextField
        {...buildFieldProps('upiId')}
        optional
        label={t('invoices.details.upiId')}
        hint={t('invoices.details.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {canEditAll && <NumberingFields control={control} financialYear={financialYear} />}
      <TextField
        {...buildFieldProps('termsAndConditions')}
        optional
        multiline
        label={t('invoices.details.terms')}
      />
      {canEditAll && (
        <SwitchField
          control={control}
          name="chargesGst"
          label={t('invoices.details.chargesGst')}
          description={t('invoices.details.chargesGstHint')}
        />
      )}
      {canEditAll && chargesGst && (
        <SwitchField
          control={control}
          name="usesOwnPlaceOfSupply"
          label={t('invoices.details.ownPlaceOfSupply')}
          description={t('invoices.details.ownPlaceOfSupplyHint')}
        />
      )}
    </Screen>
  );
}

/** Edits what a venue's bills show. Without `settings.write`, only empty details can be filled. */
export function BillingDetailsScreen({ route }) {
  const { t } = useTranslation();
  const venue = useRecords().get('venue', route.params.venueId);
  if (venue) return <BillingDetailsForm venue={venue} />;
  return (
    <Screen title={t('invoices.details.title')}>
      <NotFoundState />
    </Screen>
  );
}
