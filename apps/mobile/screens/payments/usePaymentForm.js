import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildDepositAmountSchema } from '../../components/billing/depositSchema';
import { useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { useConfirm } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { formatRupees } from '../../lib/domain/money';
import {
  CASH_LIMIT_PAISE,
  getDefaultMode,
  getExpectedPaise,
  isPaidFromDeposit,
  listPaymentWarnings,
  PAYMENT_MODES,
} from '../../lib/domain/payments';
import { amountSchema } from '../../lib/i18n/validation';
import { useActions, useToday } from '../../store/hooks';
import { buildPaymentChange } from '../../store/payments';

function buildSchema(kind, { depositHeldPaise }) {
  return z.object({
    amountPaise: isPaidFromDeposit(kind)
      ? buildDepositAmountSchema(depositHeldPaise)
      : amountSchema,
    mode: z.enum(PAYMENT_MODES),
    paidOn: z.string(),
    reference: z.string().trim().max(MAX_NAME_LENGTH),
  });
}

/** Holds the payment form. Saving asks about any warnings, then replaces the form with the receipt. */
export function usePaymentForm({ bill, balance }, kind) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const { saveMutation, createId } = useActions();
  const [paymentId] = useState(createId);
  const form = useAppForm({
    schema: buildSchema(kind, balance),
    defaultValues: {
      amountPaise: getExpectedPaise(kind, balance) || null,
      mode: getDefaultMode(kind, bill.payments),
      paidOn: today,
      reference: '',
    },
  });
  useDiscardGuard(form);

  const formatWarning = ({ code, amountPaise = 0 }) =>
    t(`payments.warnings.${code}`, {
      amount: formatRupees(amountPaise),
      limit: formatRupees(CASH_LIMIT_PAISE),
    });
  // The saved payment is already in the bill while the form leaves, and must not count twice.
  const payments = bill.payments.filter(({ id }) => id !== paymentId);
  const describeWarnings = (values) =>
    listPaymentWarnings({ ...bill, payments }, { ...values, kind }, today)
      .map(formatWarning)
      .join('\n\n');

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const message = describeWarnings(values);
    const dialog = {
      title: t('payments.warnings.title'),
      message,
      confirmLabel: t('payments.saveAnyway'),
    };
    if (message && !(await confirm(dialog))) return false;
    await saveMutation([
      buildPaymentChange(paymentId, { ...values, kind, bookingId: bill.booking.id }),
    ]);
    navigation.replace('Receipt', { paymentId });
    return true;
  });

  const values = useWatch({ control: form.control });
  return { form, values, warning: describeWarnings(values), submit, isSubmitting };
}
