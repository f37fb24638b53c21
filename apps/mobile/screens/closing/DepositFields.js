import { useTranslation } from 'react-i18next';

import { PaymentModeField } from '../../components/billing/PaymentModeField';
import { AmountField, ChipsField } from '../../components/form';
import { SectionHeader } from '../../components/ui';
import { formatRupees } from '../../lib/domain/money';

const DEPOSIT_ACTIONS = ['return', 'apply', 'keep'];

/** Chooses whether the deposit held is returned, applied in whole or in part, or kept for now. */
export function DepositFields({ control, heldPaise, values: { depositAction, appliedPaise } }) {
  const { t } = useTranslation();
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
      />
      {depositAction === 'apply' && (
        <AmountField
          control={control}
          name="appliedPaise"
          label={t('invoices.closing.appliedAmount')}
          hint={
            returnedPaise > 0
              ? t('invoices.closing.returnedRest', { amount: formatRupees(returnedPaise) })
              : undefined
          }
        />
      )}
      {returnedPaise > 0 && (
        <PaymentModeField control={control} label={t('invoices.closing.returnMode')} />
      )}
    </>
  );
}
