import { useTranslation } from 'react-i18next';

import { buildDelete, buildUpdate } from '../../lib/sync/changes';
import { isCatalogRecordInUse } from '../../store/catalog';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { useAsyncAction } from '../form';
import { Button, useConfirm } from '../ui';

/** Deletes a room, menu item or package, archives one that is in use, or restores it. */
export function CatalogRemovalButton({ entity, record, name, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const records = useRecords();
  const { saveMutation } = useActions();
  const { can } = usePermissions();
  const isDeletion =
    !record.archived && can('booking.delete') && !isCatalogRecordInUse(records, entity, record.id);
  const change = isDeletion
    ? buildDelete(entity, record.id)
    : buildUpdate(entity, record, { archived: !record.archived });
  const archiveLabel = record.archived ? t('common.restore') : t('common.archive');

  const { run, isRunning } = useAsyncAction(async () => {
    const isConfirmed =
      !isDeletion ||
      (await confirm({
        title: t('menu.deleteTitle', { name }),
        confirmLabel: t('common.delete'),
        destructive: true,
      }));
    if (!isConfirmed) return;
    await saveMutation([change]);
    onDone();
  });

  return (
    <Button
      variant={isDeletion ? 'dangerText' : 'text'}
      icon={isDeletion ? 'trash-can-outline' : 'archive-outline'}
      label={isDeletion ? t('common.delete') : archiveLabel}
      loading={isRunning}
      onPress={run}
    />
  );
}
