import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { useActions, useAppStore } from '../../store/hooks';
import { summarizeDiscard } from '../../store/syncChanges';
import { useConfirm } from '../ui';

/**
 * Returns a function that asks, naming any money, and then discards a rejected mutation.
 * @returns {(mutationId: string) => Promise<boolean>} Resolves to whether it was discarded.
 */
export function useDiscardChange() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardMutation } = useActions();
  const queue = useAppStore((state) => state.queue);

  return async function discardChange(mutationId) {
    const { dependantCount, paymentPaise } = summarizeDiscard(queue, mutationId);
    const paragraphs = [
      t('sync.discard.message'),
      dependantCount > 0 && t('sync.discard.dependants', { count: dependantCount }),
      paymentPaise > 0 && t('sync.discard.money', { amount: formatRupees(paymentPaise) }),
    ];
    const isConfirmed = await confirm({
      title: t('sync.discard.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('sync.discard.action'),
      cancelLabel: t('sync.discard.keep'),
      destructive: true,
    });
    if (isConfirmed) await discardMutation(mutationId);
    return isConfirmed;
  };
}
