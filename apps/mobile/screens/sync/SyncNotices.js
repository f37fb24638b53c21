import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Button, Notice, useConfirm } from '../../components/ui';
import { getErrorKey } from '../../lib/api/errors';
import { useActions, useAppStore } from '../../store/hooks';
import { selectIsOffline } from '../../store/syncChanges';

/** Says why changes are not being sent. */
export function SyncNotices() {
  const { t } = useTranslation();
  const isOffline = useAppStore(selectIsOffline);
  const { error, storageError, unreadableCount } = useAppStore(({ sync }) => sync);
  const failure = storageError ?? (isOffline ? null : error);
  return (
    <>
      {isOffline && <Notice icon="cloud-off-outline" message={t('sync.offlineNotice')} />}
      {failure && <Notice tone="warning" icon="alert-outline" message={t(getErrorKey(failure))} />}
      {unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
    </>
  );
}

function UnreadableNotice({ count }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardUnreadableMutations } = useActions();
  const title = t('sync.unreadable.title', { count });
  const message = t('sync.unreadable.message');
  const { run: discard } = useAsyncAction(async () => {
    const labels = { confirmLabel: t('sync.discard.action'), cancelLabel: t('sync.discard.keep') };
    if (await confirm({ title, message, ...labels, destructive: true })) {
      await discardUnreadableMutations();
    }
  });
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={title} message={message}>
      <Button compact variant="danger" label={t('sync.discard.action')} onPress={discard} />
    </Notice>
  );
}
