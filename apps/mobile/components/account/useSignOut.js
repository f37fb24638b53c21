import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../store/hooks';
import { selectWaitingCount } from '../../store/queue';
import { useAsyncAction } from '../form';
import { useConfirm } from '../ui';

/**
 * @param {string} [message] What the question says when every change has been sent.
 * @returns {() => Promise<void>} Signs out after a question that counts the unsent changes.
 */
export function useSignOut(message) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useActions();
  const waitingCount = useAppStore(selectWaitingCount);

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      message: waitingCount > 0 ? t('auth.signOutWaiting', { count: waitingCount }) : message,
      confirmLabel: t('auth.signOut'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  }).run;
}
