import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui';
import { savingControls } from './useSubmit';

function useDiscardConfirmation({ control }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control });

  async function runIfDiscarded(action) {
    const canLeave =
      !isDirty ||
      savingControls.has(control) ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (canLeave) action();
  }

  return { isDirty, runIfDiscarded };
}

/**
 * Asks before the screen is left with unsaved edits, by button, gesture or Android's back button.
 * @param {import('react-hook-form').UseFormReturn} form
 */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const { isDirty, runIfDiscarded } = useDiscardConfirmation(form);
  usePreventRemove(isDirty, ({ data }) => runIfDiscarded(() => navigation.dispatch(data.action)));
}

/**
 * Asks before a sheet is closed with unsaved edits.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {() => void} onClose
 * @returns {() => Promise<void>} The guarded `onClose`.
 */
export function useGuardedClose(form, onClose) {
  const { runIfDiscarded } = useDiscardConfirmation(form);
  return () => runIfDiscarded(onClose);
}
