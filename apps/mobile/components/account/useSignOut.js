import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../store/hooks';
import { selectWaitingCount } from '../../store/queue';
import { useAsyncAction } from '../form';
import { useConfirm } from '../ui';

/** @returns {() => Promise<void>} Signs out after a question that counts the unsent changes. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useActions();
  const waitingCount = useAppStore(selectWaitingCount);

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      message: waitingCount > 0 ? t('auth.signOutWaiting', { count: waitingCount }) : undefined,
      confirmLabel: t('auth.signOut'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  }).run;
}
