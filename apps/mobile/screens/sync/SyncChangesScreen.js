import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Button, EmptyState, List, Screen } from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useAppStore } from '../../store/hooks';
import { listSyncChanges } from '../../store/syncChanges';
import { ChangeCard } from './ChangeCard';
import { SyncNotices } from './SyncNotices';

/** Lists the changes that the server does not have yet, and the way forward for each refused one. */
export function SyncChangesScreen() {
  const { t } = useTranslation();
  const queue = useAppStore((state) => state.queue);
  const hasUnreadableChanges = useAppStore(({ sync }) => sync.unreadableCount > 0);
  const changes = useMemo(() => listSyncChanges(queue), [queue]);
  const { snackbar } = useServices();
  const { syncNow } = useActions();
  const manualSync = useAsyncAction(async () => {
    await syncNow();
    // With changes listed, the list itself shows the result.
    if (changes.length === 0) snackbar.show(t('sync.finished'));
  });

  return (
    <Screen
      title={t('more.links.SyncChanges')}
      scroll={false}
      footer={
        <Button
          variant="secondary"
          icon="sync"
          label={t('sync.syncNow')}
          loading={manualSync.isRunning}
          onPress={manualSync.run}
        />
      }
    >
      <List
        data={changes}
        header={<SyncNotices />}
        getSectionTitle={({ rejection }) =>
          rejection ? t('sync.sections.rejected') : t('sync.sections.waiting')
        }
        renderItem={({ item }) => <ChangeCard syncChange={item} />}
        empty={
          hasUnreadableChanges ? null : (
            <EmptyState
              icon="cloud-check-outline"
              title={t('sync.empty.title')}
              message={t('sync.empty.message')}
            />
          )
        }
      />
    </Screen>
  );
}
