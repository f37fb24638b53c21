import { useNavigation } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { buildDepositAmountSchema } from '../../components/billing/depositSchema';
import { useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { getFieldRules } from '../../lib/domain/limits';
import { getDefaultMode } from '../../lib/domain/payments';
import { buildIntegerSchema } from '../../lib/i18n/validation';
import {
  buildChargeChanges,
  buildDepositChanges,
  listExtras,
  previewBill,
  selectMeals,
} from '../../store/closing';
import { useActions, usePermissions, useRecords, useToday } from '../../store/hooks';

const platesSchema = buildIntegerSchema(getFieldRules('cateringOrder', 'actualPlates')).nullable();

function buildSchema(depositHeldPaise) {
  const common = {
    meals: z.array(z.object({ bookingId: z.string(), actualPlates: platesSchema })),
    extras: z.array(z.any()),
    mode: z.string(),
  };
  return z.discriminatedUnion('depositAction', [
    z.object({ ...common, depositAction: z.enum(['return', 'keep']) }),
    z.object({
      ...common,
      depositAction: z.literal('apply'),
      appliedPaise: buildDepositAmountSchema(depositHeldPaise),
    }),
  ]);
}

/** Holds the "Close event" form and the bill that it leads to. Saving is one mutation. */
export function useClosingForm({ bill, balance: { depositHeldPaise } }) {
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const { saveMutation, createId } = useActions();
  const [loadedMeals] = useState(() => selectMeals(records, bill));
  const [loadedExtras] = useState(() => listExtras(bill));
  const canEditCharges = can('booking.confirm');
  const canSettleDeposit = can('payment.write') && depositHeldPaise > 0;
  const form = useAppForm({
    schema: buildSchema(depositHeldPaise),
    defaultValues: {
      meals: loadedMeals.map(({ booking, order }) => ({
        bookingId: booking.id,
        actualPlates: order?.actualPlates ?? null,
      })),
      extras: loadedExtras,
      // Money is recorded as returned only when the user says so.
      depositAction: 'keep',
      appliedPaise: null,
      mode: getDefaultMode('deposit_refund', bill.payments),
    },
  });
  useDiscardGuard(form);

  const buildChanges = (closing, createChangeId) => [
    ...(canEditCharges
      ? buildChargeChanges(records, { bill, loadedExtras }, closing, createChangeId)
      : []),
    ...buildDepositChanges(bill, closing, { today, createId: createChangeId }),
  ];
  const { submit, isSubmitting } = useSubmit(form, async (closing) => {
    await saveMutation(buildChanges(closing, createId));
    if (can('invoice.issue')) navigation.replace('Invoice', { bookingId: bill.booking.id });
    else navigation.goBack();
  });

  const values = useWatch({ control: form.control });
  // Once saved, the bill holds the changes, and a preview would add the new extras twice.
  const isSaved = isSubmitting || form.formState.isSubmitSuccessful;
  const closedBill = isSaved ? bill : previewBill(bill, buildChanges(values, uniqueId));
  return {
    form,
    values,
    loadedMeals,
    closedBill,
    canEditCharges,
    canSettleDeposit,
    submit,
    isSubmitting,
  };
}
