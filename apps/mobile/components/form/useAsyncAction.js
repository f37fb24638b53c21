import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppError, getErrorKey } from '../../lib/api/errors';
import { useServices } from '../../lib/services/ServicesContext';

/**
 * Wraps a user's action: taps are ignored while it runs, and its failure is shown in a snackbar.
 * @param {(...parameters: any[]) => Promise<unknown>} action
 * @returns {{ run: (...parameters: any[]) => Promise<void>, isRunning: boolean }} `run` never rejects.
 */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      // On iOS the keyboard covers the snackbar.
      Keyboard.dismiss();
      snackbar.show(t(getErrorKey(error)));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
