import { useNavigation } from '@react-navigation/native';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  NumberField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, Columns, NotFoundState, Screen, SectionHeader, Text } from '../../components/ui';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { billingDefaultsSchema, MAX_INSTALMENT_COUNT, MAX_PRESET_COUNT } from './instalmentSchemas';
import { PlanChips } from './PlanChips';
import { INSTALMENT_LABEL_KEYS, RemovableCards } from './RemovableCards';

const PRESET_LABEL_KEYS = {
  title: 'payments.defaults.extra',
  remove: 'payments.defaults.removeExtra',
  add: 'payments.defaults.addExtra',
};

const buildStepValues = (step) => ({ daysBeforeEvent: null, ...step });

function PlanFields({ control }) {
  const { t } = useTranslation();
  const steps = useFieldArray({ control, name: 'instalmentPlan' });
  return (
    <>
      <SectionHeader title={t('payments.instalments.title')} />
      <Text color="secondaryText">{t('payments.defaults.planMessage')}</Text>
      <PlanChips onSelect={(plan) => steps.replace(plan.map(buildStepValues))} />
      <RemovableCards
        fieldArray={steps}
        labelKeys={INSTALMENT_LABEL_KEYS}
        maxCount={MAX_INSTALMENT_COUNT}
        onAdd={() => steps.append(buildStepValues({ percent: null }))}
        renderFields={(index) => (
          <Columns minWidth={140}>
            <NumberField
              control={control}
              name={`instalmentPlan.${index}.percent`}
              label={t('payments.defaults.percent')}
              suffix="%"
            />
            <NumberField
              control={control}
              name={`instalmentPlan.${index}.daysBeforeEvent`}
              label={t('payments.defaults.daysBefore')}
              placeholder={t('payments.defaults.onBooking')}
            />
          </Columns>
        )}
      />
    </>
  );
}

function PresetFields({ control, chargesGst }) {
  const { t } = useTranslation();
  const presets = useFieldArray({ control, name: 'extraPresets' });
  return (
    <>
      <SectionHeader title={t('invoices.closing.extras')} />
      <Text color="secondaryText">{t('payments.defaults.extrasMessage')}</Text>
      <RemovableCards
        fieldArray={presets}
        labelKeys={PRESET_LABEL_KEYS}
        maxCount={MAX_PRESET_COUNT}
        onAdd={() => presets.append({ description: '', unitPaise: null })}
        renderFields={(index) => (
          <Columns minWidth={140}>
            <TextField
              control={control}
              name={`extraPresets.${index}.description`}
              label={t('items.description')}
            />
            <AmountField
              control={control}
              name={`extraPresets.${index}.unitPaise`}
              label={chargesGst ? t('items.unitPrice') : t('items.price')}
            />
          </Columns>
        )}
      />
    </>
  );
}

function BillingDefaultsForm({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveMutation } = useActions();
  // Without prices the member does not receive the extras, and must not overwrite them.
  const { canSeePrices } = usePermissions();
  const form = useAppForm({
    schema: billingDefaultsSchema,
    defaultValues: {
      instalmentPlan: venue.instalmentPlan.map(buildStepValues),
      extraPresets: venue.extraPresets,
    },
  });
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await saveMutation([buildUpdate('venue', venue, values)]);
    navigation.goBack();
  });
  return (
    <Screen
      leading="close"
      title={t('payments.defaults.title')}
      subtitle={venue.name}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      <PlanFields control={form.control} />
      {canSeePrices && <PresetFields control={form.control} chargesGst={venue.chargesGst} />}
    </Screen>
  );
}

/** Edits a venue's default instalments, and the extras that "Close event" offers. */
export function BillingDefaultsScreen({ route }) {
  const { t } = useTranslation();
  const venue = useRecords().get('venue', route.params.venueId);
  if (venue) return <BillingDefaultsForm venue={venue} />;
  return (
    <Screen title={t('payments.defaults.title')}>
      <NotFoundState />
    </Screen>
  );
}
