import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/hooks';
import { selectWaitingCount } from '../../store/queue';
import { selectAttentionCount, selectIsOffline } from '../../store/syncChanges';

/** A shorter sync shows no banner, so that the screen does not jump at each save. */
const SLOW_SYNC_MS = 1500;

function useIsSyncSlow() {
  const isSyncing = useAppStore(({ sync }) => sync.isSyncing);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  return isSlow;
}

/** @returns {{ icon: string, text: string, showsProgress?: boolean } | null} Null when all is well. */
export function useBannerContent() {
  const { t } = useTranslation();
  const isOffline = useAppStore(selectIsOffline);
  const waitingCount = useAppStore(selectWaitingCount);
  const attentionCount = useAppStore(selectAttentionCount);
  const isStorageFull = useAppStore(
    ({ sync }) => (sync.storageError ?? sync.error)?.code === 'storage_full',
  );
  const isFailing = useAppStore(({ sync }) => sync.error !== null);
  const isSyncSlow = useIsSyncSlow();

  if (isStorageFull) return { icon: 'alert-outline', text: t('sync.banner.storageFull') };
  if (isOffline) {
    const text =
      waitingCount > 0
        ? t('sync.banner.offlineWaiting', { count: waitingCount })
        : t('sync.banner.offline');
    return { icon: 'cloud-off-outline', text };
  }
  if (attentionCount > 0) {
    return {
      icon: 'alert-circle-outline',
      text: t('sync.banner.rejected', { count: attentionCount }),
    };
  }
  if (isFailing) return { icon: 'cloud-alert-outline', text: t('sync.banner.failing') };
  return isSyncSlow
    ? { icon: 'cloud-sync-outline', text: t('sync.banner.syncing'), showsProgress: true }
    : null;
}
