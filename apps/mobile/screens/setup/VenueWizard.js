import range from 'lodash/range';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { Button, Row, Screen, Stack, Text, useBackButton, useIsNarrow } from '../../components/ui';
import { useTheme } from '../../theme';
import { DetailsStep } from './DetailsStep';
import { RatesStep } from './RatesStep';
import { SlotsStep } from './SlotsStep';
import { buildStandardSlots, STEP_SCHEMAS } from './wizardSchemas';

const STEPS = [
  { name: 'details', Fields: DetailsStep },
  { name: 'slots', Fields: SlotsStep },
  { name: 'rates', Fields: RatesStep },
];

/** The three steps that describe a venue. `children` follow the fields of the first step. */
export function VenueWizard({ title, stateCode = null, onExit, onFinish, children }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const scrollRef = useRef(null);
  const [stepIndex, setStepIndex] = useState(0);
  const form = useAppForm({
    schema: STEP_SCHEMAS[stepIndex],
    defaultValues: {
      name: '',
      type: 'banquet_hall',
      capacity: null,
      gstin: '',
      stateCode,
      chargesGst: true,
      sourceVenueId: null,
      slots: buildStandardSlots(t),
    },
  });
  useDiscardGuard(form);

  function showStep(index) {
    form.clearErrors();
    setStepIndex(index);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (stepIndex === STEPS.length - 1) return onFinish(values);
    showStep(stepIndex + 1);
    return false;
  });
  const showPreviousStep = () => showStep(stepIndex - 1);
  useBackButton(showPreviousStep, stepIndex > 0);
  const { name: stepName, Fields } = STEPS[stepIndex];

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      onBack={stepIndex > 0 ? showPreviousStep : onExit}
      toolbar={<StepProgress stepIndex={stepIndex} />}
      footer={
        // Each step has a button of its own, so that a double tap does not skip a step.
        <Button
          key={stepName}
          label={t(`setup.${stepName}.next`)}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="captionStrong" color="secondaryText">
          {t('setup.step', { step: stepIndex + 1, total: STEPS.length })}
        </Text>
        <Text role="heading" variant={isNarrow ? 'title' : 'headline'}>
          {t(`setup.${stepName}.title`, { name: form.getValues('name').trim() })}
        </Text>
        <Text color="secondaryText">{t(`setup.${stepName}.message`)}</Text>
      </Stack>
      <Fields form={form} />
      {stepIndex === 0 && children}
    </Screen>
  );
}

function StepProgress({ stepIndex }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden>
      {range(STEPS.length).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.chipOutline },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
