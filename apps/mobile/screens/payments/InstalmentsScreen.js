import { useNavigation } from '@react-navigation/native';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStatement } from '../../components/billing/useStatement';
import {
  AmountField,
  DateField,
  Field,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import {
  Button,
  KeyValueRow,
  NotFoundState,
  NotPermittedState,
  Screen,
  Text,
} from '../../components/ui';
import { canEditBill } from '../../lib/domain/balance';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { buildInstalments, fitInstalments } from '../../lib/domain/instalments';
import { formatRupees } from '../../lib/domain/money';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { buildInstalmentsSchema, MAX_INSTALMENT_COUNT } from './instalmentSchemas';
import { PlanChips } from './PlanChips';
import { RemovableCard } from './RemovableCard';

function InstalmentsForm({ statement: { bill, balance } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { saveMutation } = useActions();
  const { booking } = bill;
  const totalPaise = balance.totalPaise - balance.creditedPaise;
  const eventDate = bill.functions[0].date;
  const form = useAppForm({
    schema: buildInstalmentsSchema(totalPaise),
    defaultValues: { instalments: fitInstalments(booking.instalments, totalPaise) },
  });
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'instalments' });
  const fitted = fitInstalments(useWatch({ control, name: 'instalments' }), totalPaise);
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async ({ instalments }) => {
    await saveMutation([
      buildUpdate('booking', booking, { instalments: fitInstalments(instalments, totalPaise) }),
    ]);
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={t('payments.instalments.title')}
      subtitle={formatBookingTitle(t, booking, bill.customer)}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      <KeyValueRow strong label={t('items.totals.total')} value={formatRupees(totalPaise)} />
      <PlanChips
        venuePlan={bill.venue.instalmentPlan}
        onSelect={(plan) => replace(buildInstalments(plan, { totalPaise, eventDate, today }))}
      />
      {fields.length === 0 && (
        <Text color="secondaryText">{t('payments.instalments.singleMessage')}</Text>
      )}
      {fields.map(({ id }, index) => (
        <RemovableCard
          key={id}
          title={t('payments.instalments.numbered', { number: index + 1 })}
          removeLabel={t('payments.instalments.remove', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <DateField
            control={control}
            name={`instalments.${index}.dueOn`}
            label={t('payments.instalments.dueOn')}
          />
          {index < fields.length - 1 ? (
            <AmountField
              control={control}
              name={`instalments.${index}.amountPaise`}
              label={t('payments.amount')}
            />
          ) : (
            <Field label={t('payments.instalments.rest')}>
              <Text variant="amount" style={styles.rest}>
                {formatRupees(fitted.at(-1)?.amountPaise ?? 0)}
              </Text>
            </Field>
          )}
        </RemovableCard>
      ))}
      {fields.length < MAX_INSTALMENT_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('payments.instalments.add')}
          onPress={() => append({ dueOn: eventDate, amountPaise: null }, { shouldFocus: false })}
        />
      )}
    </Screen>
  );
}

/** Edits when a booking's total falls due. */
export function InstalmentsScreen({ route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const statement = useStatement(route.params.bookingId);
  if (statement && canEditBill(statement.bill, can))
    return <InstalmentsForm statement={statement} />;
  return (
    <Screen title={t('payments.instalments.title')}>
      {statement ? <NotPermittedState /> : <NotFoundState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rest: { paddingVertical: spacing.md },
});
