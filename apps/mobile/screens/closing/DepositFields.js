import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentModeField } from '../../components/billing/PaymentModeField';
import { AmountField, ChipsField } from '../../components/form';
import { SectionHeader } from '../../components/ui';
import { formatRupees } from '../../lib/domain/money';
import { getExpectedPaise } from '../../lib/domain/payments';

const DEPOSIT_ACTIONS = ['return', 'apply', 'keep'];

/**
 * Chooses whether the deposit held is returned, applied in whole or in part, or kept for now.
 * `duePaise` is the final bill's balance before any of the deposit is applied.
 */
export function DepositFields({ form, heldPaise, duePaise, values }) {
  const { t } = useTranslation();
  const { control } = form;
  const { depositAction, appliedPaise } = values;
  const expectedPaise = getExpectedPaise('deposit_applied', {
    balancePaise: duePaise,
    depositHeldPaise: heldPaise,
  });
  // Until the user types an amount, it follows the bill, which plates and extras still change.
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  useEffect(() => {
    if (depositAction === 'apply' && !isAmountTyped) {
      form.setValue('appliedPaise', expectedPaise || null);
    }
  }, [form, depositAction, isAmountTyped, expectedPaise]);
  const excessPaise = (appliedPaise ?? 0) - Math.max(duePaise, 0);
  const returnedPaise = { return: heldPaise, apply: heldPaise - (appliedPaise ?? 0), keep: 0 }[
    depositAction
  ];
  return (
    <>
      <SectionHeader title={t('payments.deposit.title')} />
      <ChipsField
        control={control}
        name="depositAction"
        label={t('invoices.closing.depositHeld', { amount: formatRupees(heldPaise) })}
        options={DEPOSIT_ACTIONS.map((action) => ({
          value: action,
          label: t(`invoices.closing.depositActions.${action}`),
        }))}
        onValueChange={() => setIsAmountTyped(false)}
      />
      {depositAction === 'apply' && (
        <AmountField
          control={control}
          name="appliedPaise"
          label={t('invoices.closing.appliedAmount')}
          onValueChange={() => setIsAmountTyped(true)}
          warning={
            excessPaise > 0 && t('payments.warnings.excess', { amount: formatRupees(excessPaise) })
          }
          hint={
            returnedPaise > 0
              ? t('invoices.closing.returnedRest', { amount: formatRupees(returnedPaise) })
              : undefined
          }
        />
      )}
      {returnedPaise > 0 && <PaymentModeField control={control} kind="deposit_refund" />}
    </>
  );
}
