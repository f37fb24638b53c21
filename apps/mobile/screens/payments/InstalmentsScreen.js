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
  Columns,
  EmptyState,
  KeyValueRow,
  NotFoundState,
  NotPermittedState,
  Screen,
  Text,
} from '../../components/ui';
import { canEditBill, isBillCancelled } from '../../lib/domain/balance';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { buildInstalments, fitInstalments } from '../../lib/domain/instalments';
import { formatRupees } from '../../lib/domain/money';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { buildInstalmentsSchema, MAX_INSTALMENT_COUNT } from './instalmentSchemas';
import { PlanChips } from './PlanChips';
import { INSTALMENT_LABEL_KEYS, RemovableCards } from './RemovableCards';

/** The last instalment has `restPaise` instead of an amount field. */
function InstalmentFields({ control, index, restPaise }) {
  const { t } = useTranslation();
  return (
    <Columns minWidth={140}>
      <DateField
        control={control}
        name={`instalments.${index}.dueOn`}
        label={t('payments.instalments.dueOn')}
      />
      {restPaise === undefined ? (
        <AmountField
          control={control}
          name={`instalments.${index}.amountPaise`}
          label={t('payments.amount')}
        />
      ) : (
        <Field label={t('payments.instalments.rest')}>
          <Text variant="amount" style={styles.rest}>
            {formatRupees(restPaise)}
          </Text>
        </Field>
      )}
    </Columns>
  );
}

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
  const fieldArray = useFieldArray({ control, name: 'instalments' });
  const { fields, append, replace } = fieldArray;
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
      <RemovableCards
        fieldArray={fieldArray}
        labelKeys={INSTALMENT_LABEL_KEYS}
        maxCount={MAX_INSTALMENT_COUNT}
        onAdd={() => append({ dueOn: eventDate, amountPaise: null }, { shouldFocus: false })}
        renderFields={(index) => (
          <InstalmentFields
            control={control}
            index={index}
            restPaise={index === fields.length - 1 ? (fitted.at(-1)?.amountPaise ?? 0) : undefined}
          />
        )}
      />
    </Screen>
  );
}

function UneditableState({ bill }) {
  const { t } = useTranslation();
  if (!isBillCancelled(bill)) return <NotPermittedState />;
  return (
    <EmptyState icon="calendar-remove-outline" title={t('invoices.outdated.cancelledTitle')} />
  );
}

/** Edits when a booking's total falls due. */
export function InstalmentsScreen({ route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const statement = useStatement(route.params.bookingId);
  if (statement && canEditBill(statement.bill, can)) {
    return <InstalmentsForm statement={statement} />;
  }
  return (
    <Screen title={t('payments.instalments.title')}>
      {statement ? <UneditableState bill={statement.bill} /> : <NotFoundState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rest: { paddingVertical: spacing.md },
});
