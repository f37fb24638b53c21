import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGstinStateCode } from '../../lib/domain/gstin';
import { isOvernightSlot } from '../../lib/domain/slots';
import {
  GstinField,
  NumberField,
  SelectField,
  StateField,
  SwitchField,
  TextField,
  TimeField,
} from '../form';
import { Columns } from '../ui';
import { VENUE_TYPES } from './venueSchemas';

/** The fields of `venueBasicsShape`. */
export function VenueBasicsFields({ control }) {
  const { t } = useTranslation();
  const typeOptions = VENUE_TYPES.map((value) => ({ value, label: t(`venues.types.${value}`) }));
  return (
    <>
      <TextField control={control} name="name" label={t('venues.name')} autoCapitalize="words" />
      <Columns minWidth={150}>
        <SelectField control={control} name="type" label={t('venues.type')} options={typeOptions} />
        <NumberField control={control} name="capacity" label={t('venues.capacity')} />
      </Columns>
    </>
  );
}

/** The fields of `venueGstShape`. A GSTIN decides the state, and turns GST on. */
export function VenueGstFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [gstin, stateCode, chargesGst] = useWatch({
    control,
    name: ['gstin', 'stateCode', 'chargesGst'],
  });
  const gstinStateCode = getGstinStateCode(gstin ?? '');
  const hasGstin = gstinStateCode !== null;
  // A GSTIN that an accountant filled in leaves the state as it was, and it must stay correctable.
  const isStateFromGstin = hasGstin && stateCode === gstinStateCode;

  function handleGstinChange(typedGstin) {
    const typedStateCode = getGstinStateCode(typedGstin);
    if (!typedStateCode) return;
    form.setValue('stateCode', typedStateCode, { shouldDirty: true, shouldValidate: true });
    form.setValue('chargesGst', true, { shouldDirty: true });
  }

  return (
    <>
      <GstinField control={control} name="gstin" optional onValueChange={handleGstinChange} />
      <StateField
        control={control}
        name="stateCode"
        disabled={isStateFromGstin}
        hint={isStateFromGstin ? t('venues.stateFromGstin') : undefined}
      />
      {!(hasGstin && chargesGst) && (
        <SwitchField
          control={control}
          name="chargesGst"
          label={t('venues.chargesGst')}
          description={t('venues.chargesGstHint')}
        />
      )}
    </>
  );
}

/** A slot's start and end. `prefix` is the slot's path in the form, such as `slots.0.`. */
export function SlotTimeFields({ control, prefix = '', onValueChange }) {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control, name: [`${prefix}start`, `${prefix}end`] });
  const isOvernight = Boolean(start && end) && isOvernightSlot({ start, end });
  const fieldProps = { control, onValueChange };
  return (
    <Columns minWidth={104}>
      <TimeField {...fieldProps} name={`${prefix}start`} label={t('venues.starts')} />
      <TimeField
        {...fieldProps}
        name={`${prefix}end`}
        label={t('venues.ends')}
        hint={isOvernight ? t('venues.nextDay') : undefined}
      />
    </Columns>
  );
}
