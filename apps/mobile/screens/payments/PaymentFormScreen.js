import { useTranslation } from 'react-i18next';

import { BalanceStrip } from '../../components/billing/BalanceStrip';
import { CancellationChargeRow } from '../../components/billing/CancellationChargeRow';
import { PaymentModeField } from '../../components/billing/PaymentModeField';
import { useIsDoubleTapOver } from '../../components/billing/useIsDoubleTapOver';
import { useStatement } from '../../components/billing/useStatement';
import { AmountField, DateField, TextField } from '../../components/form';
import {
  Button,
  Card,
  ChipGroup,
  ListCard,
  NotFoundState,
  Notice,
  Screen,
} from '../../components/ui';
import { isBillCancelled } from '../../lib/domain/balance';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { calculateDuePaise } from '../../lib/domain/instalments';
import { getFieldRules } from '../../lib/domain/limits';
import { formatRupees } from '../../lib/domain/money';
import { isPaidFromDeposit } from '../../lib/domain/payments';
import { useToday } from '../../store/hooks';
import { usePaymentForm } from './usePaymentForm';

const PAYMENT_KINDS = getFieldRules('payment', 'kind').enum;

function formatAmountHint(t, kind, { depositHeldPaise }) {
  if (kind === 'deposit') return t('payments.deposit.hint');
  if (!isPaidFromDeposit(kind)) return undefined;
  return t('payments.errors.aboveDeposit', { amount: formatRupees(depositHeldPaise) });
}

function AmountShortcuts({ statement, value, onChange }) {
  const { t } = useTranslation();
  const duePaise = calculateDuePaise(statement.schedule, useToday());
  const { balancePaise } = statement.balance;
  if (duePaise <= 0 || duePaise === balancePaise) return null;
  const options = [
    { value: duePaise, label: t('payments.nextInstalment', { amount: formatRupees(duePaise) }) },
    {
      value: balancePaise,
      label: t('payments.fullBalance', { amount: formatRupees(balancePaise) }),
    },
  ];
  return <ChipGroup options={options} value={value} onChange={onChange} />;
}

function PaymentForm({ statement, kind }) {
  const { t } = useTranslation();
  const { bill, balance } = statement;
  const { form, values, warning, submit, isSubmitting } = usePaymentForm(statement, kind);
  const { control } = form;
  const canSave = useIsDoubleTapOver() || form.formState.isDirty;
  const movesMoney = kind !== 'deposit_applied';
  const setAmount = (amountPaise) =>
    form.setValue('amountPaise', amountPaise > 0 ? amountPaise : null);
  return (
    <Screen
      leading="close"
      title={t(`payments.formTitles.${kind}`)}
      subtitle={formatBookingTitle(t, bill.booking, bill.customer)}
      footer={
        <Button
          label={t('common.save')}
          disabled={!canSave}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Card>
        <BalanceStrip bookingId={bill.booking.id} />
      </Card>
      <ListCard>
        {kind === 'refund' && isBillCancelled(bill) && (
          <CancellationChargeRow
            booking={bill.booking}
            onSaved={(chargePaise) => setAmount(balance.paidPaise - chargePaise)}
          />
        )}
      </ListCard>
      <AmountField
        control={control}
        name="amountPaise"
        label={t('payments.amount')}
        hint={formatAmountHint(t, kind, balance)}
      />
      {kind === 'payment' && (
        <AmountShortcuts statement={statement} value={values.amountPaise} onChange={setAmount} />
      )}
      {movesMoney && <PaymentModeField control={control} kind={kind} />}
      {warning ? <Notice tone="warning" icon="alert-outline" message={warning} /> : null}
      <DateField control={control} name="paidOn" label={t('common.date')} />
      {movesMoney && (
        <TextField
          optional
          control={control}
          name="reference"
          label={t('payments.reference')}
          hint={t('payments.referenceHint')}
          autoCorrect={false}
          onSubmit={submit}
        />
      )}
    </Screen>
  );
}

/** Records a payment, a refund or a movement of the security deposit, also offline. */
export function PaymentFormScreen({ route }) {
  const { t } = useTranslation();
  const kind = PAYMENT_KINDS.find((name) => name === route.params.kind) ?? 'payment';
  const statement = useStatement(route.params.bookingId);
  if (statement) return <PaymentForm statement={statement} kind={kind} />;
  return (
    <Screen title={t(`payments.formTitles.${kind}`)}>
      <NotFoundState />
    </Screen>
  );
}
