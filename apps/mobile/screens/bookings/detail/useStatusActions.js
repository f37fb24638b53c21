import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../components/form';
import { useConfirm } from '../../../components/ui';
import { useServices } from '../../../lib/services/ServicesContext';
import { buildCancelChanges, buildConfirmChanges } from '../../../store/bookingChanges';
import { useActions } from '../../../store/hooks';
import { FunctionScopePicker } from '../FunctionScopePicker';
import { useBookingAbilities } from '../useBookingAbilities';

/**
 * Confirms and cancels a booking. When several of its `functions` qualify, `scopePicker`, which the
 * caller renders, first asks whether the action is for all of them or for this one.
 */
export function useStatusActions(booking, functions) {
  const { t } = useTranslation();
  const getAbilities = useBookingAbilities();
  const confirm = useConfirm();
  const { saveMutation } = useActions();
  const { haptics } = useServices();
  const [scopeRequest, setScopeRequest] = useState(null);

  const save = useAsyncAction(async (changes) => {
    await saveMutation(changes);
    haptics.notifySuccess();
  });

  async function cancelFunctions(targets) {
    const isConfirmed = await confirm({
      title:
        functions.length > 1
          ? t('bookings.cancel.functionsTitle', { count: targets.length })
          : t('bookings.cancel.title'),
      message: t('bookings.cancel.message'),
      confirmLabel: t('bookings.cancel.confirm'),
      cancelLabel: t('bookings.cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) await save.run(buildCancelChanges(targets));
  }

  // A confirmation cannot be undone, and its button is where a form's Save button was just tapped.
  async function confirmSingleFunction() {
    const isAccepted = await confirm({
      title: t('bookings.confirm.title'),
      message: t('bookings.confirm.message'),
      confirmLabel: t('bookings.confirm.accept'),
      cancelLabel: t('common.back'),
    });
    if (isAccepted) await save.run(buildConfirmChanges([booking]));
  }

  function requestScope({ title, hint, ability, apply, applyToSingle }) {
    const targets = functions.filter((item) => getAbilities(item)[ability]);
    if (targets.length > 1) setScopeRequest({ title, hint, targets, apply });
    else applyToSingle();
  }

  const scopePicker = scopeRequest && (
    <FunctionScopePicker
      title={scopeRequest.title}
      hint={scopeRequest.hint}
      booking={booking}
      functions={scopeRequest.targets}
      onSelect={scopeRequest.apply}
      onClose={() => setScopeRequest(null)}
    />
  );

  return {
    scopePicker,
    confirmBooking: () =>
      requestScope({
        title: t('bookings.detail.confirm'),
        hint: t('bookings.confirm.message'),
        ability: 'canConfirm',
        apply: (targets) => save.run(buildConfirmChanges(targets)),
        applyToSingle: confirmSingleFunction,
      }),
    cancelBooking: () =>
      requestScope({
        title: t('bookings.cancel.action'),
        ability: 'canCancel',
        apply: cancelFunctions,
        applyToSingle: () => cancelFunctions([booking]),
      }),
  };
}
