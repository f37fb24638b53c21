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
import { Button, NotFoundState, Screen, SectionHeader, Text } from '../../components/ui';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';
import { billingDefaultsSchema, MAX_INSTALMENT_COUNT, MAX_PRESET_COUNT } from './instalmentSchemas';
import { PlanChips } from './PlanChips';
import { RemovableCard } from './RemovableCard';

const buildStepValues = (step) => ({ daysBeforeEvent: null, ...step });

function PlanFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'instalmentPlan' });
  return (
    <>
      <SectionHeader title={t('payments.instalments.title')} />
      <Text color="secondaryText">{t('payments.defaults.planMessage')}</Text>
      <PlanChips onSelect={(plan) => replace(plan.map(buildStepValues))} />
      {fields.map(({ id }, index) => (
        <RemovableCard
          key={id}
          title={t('payments.instalments.numbered', { number: index + 1 })}
          removeLabel={t('payments.instalments.remove', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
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
        </RemovableCard>
      ))}
      {fields.length < MAX_INSTALMENT_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('payments.instalments.add')}
          onPress={() => append(buildStepValues({ percent: null }))}
        />
      )}
    </>
  );
}

function PresetFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'extraPresets' });
  return (
    <>
      <SectionHeader title={t('invoices.closing.extras')} />
      <Text color="secondaryText">{t('payments.defaults.extrasMessage')}</Text>
      {fields.map(({ id }, index) => (
        <RemovableCard
          key={id}
          title={t('payments.defaults.extra', { number: index + 1 })}
          removeLabel={t('payments.defaults.removeExtra', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField
            control={control}
            name={`extraPresets.${index}.description`}
            label={t('items.description')}
          />
          <AmountField
            control={control}
            name={`extraPresets.${index}.unitPaise`}
            label={t('items.price')}
          />
        </RemovableCard>
      ))}
      {fields.length < MAX_PRESET_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('payments.defaults.addExtra')}
          onPress={() => append({ description: '', unitPaise: null })}
        />
      )}
    </>
  );
}

function BillingDefaultsForm({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveMutation } = useActions();
  const form = useAppForm({
    schema: billingDefaultsSchema,
    defaultValues: {
      instalmentPlan: venue.instalmentPlan.map(buildStepValues),
      extraPresets: venue.extraPresets ?? [],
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
      <PresetFields control={form.control} />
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
