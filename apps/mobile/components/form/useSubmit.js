import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../lib/services/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

const DOUBLE_TAP_WINDOW_MS = 1000;

/** The controls of the forms that are saving, which may leave their screen without a question. */
export const savingControls = new WeakSet();

/**
 * Validates and saves a form. A double tap saves once, and a failure is shown and keeps the values.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: any, ...parameters: any[]) => Promise<false | void>} save Receives the parsed
 *   values and the parameters of `submit`. It returns false if it saved nothing.
 * @returns {{ submit: (...parameters: any[]) => Promise<void>, isSubmitting: boolean }}
 */
export function useSubmit(form, save) {
  const { t } = useTranslation();
  const { haptics, snackbar } = useServices();
  const lastSaveRef = useRef({ values: null, savedAtMs: 0 });

  // A local save can finish between the two taps of a double tap.
  function isRepeat(values) {
    const lastSave = lastSaveRef.current;
    return (
      Date.now() - lastSave.savedAtMs < DOUBLE_TAP_WINDOW_MS && isEqual(values, lastSave.values)
    );
  }

  async function saveOnce(values, parameters) {
    if (isRepeat(values)) return;
    savingControls.add(form.control);
    try {
      if ((await save(values, ...parameters)) === false) return;
      lastSaveRef.current = { values, savedAtMs: Date.now() };
      form.reset(form.getValues());
      haptics.notifySuccess();
    } finally {
      savingControls.delete(form.control);
    }
  }

  // On iOS the keyboard covers the snackbar. The form then focuses its first invalid input, if any.
  function handleInvalid() {
    Keyboard.dismiss();
    snackbar.show(t('common.validation.summary'));
  }

  const { run, isRunning } = useAsyncAction((...parameters) =>
    form.handleSubmit((values) => saveOnce(values, parameters), handleInvalid)(),
  );
  return { submit: run, isSubmitting: isRunning };
}
