import { useTranslation } from 'react-i18next';

import { buildDelete, buildUpdate } from '../../lib/sync/changes';
import { isCatalogRecordInUse } from '../../store/catalog';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { useAsyncAction } from '../form';
import { Button, Row, useConfirm } from '../ui';

/** Archives or restores a room, menu item or package, and deletes one that was never used. */
export function CatalogRemovalButtons({ entity, record, name, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const records = useRecords();
  const { saveMutation } = useActions();
  const { can } = usePermissions();
  const canDelete = can('booking.delete') && !isCatalogRecordInUse(records, entity, record.id);

  const { run: toggleArchived } = useAsyncAction(async () => {
    await saveMutation([buildUpdate(entity, record, { archived: !record.archived })]);
    onDone();
  });
  const { run: deleteRecord } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation([buildDelete(entity, record.id)]);
    onDone();
  });

  return (
    <Row wrap gap="lg" justify="space-evenly">
      <Button
        variant="text"
        icon="archive-outline"
        label={record.archived ? t('common.restore') : t('common.archive')}
        onPress={toggleArchived}
      />
      {canDelete && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={deleteRecord}
        />
      )}
    </Row>
  );
}
