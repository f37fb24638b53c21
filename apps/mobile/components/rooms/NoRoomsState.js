import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../store/hooks';
import { EmptyState } from '../ui';
import { RoomSheet } from './RoomSheet';

/** Offers to add the first rooms of a venue. */
export function NoRoomsState({ venueId }) {
  const { t } = useTranslation();
  const canAdd = usePermissions().can('catalog.write');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <EmptyState
        icon="bed-outline"
        title={t('rooms.emptyTitle')}
        message={canAdd ? t('rooms.emptyMessage') : t('menu.readOnlyMessage')}
        actionLabel={t('rooms.inventory.add')}
        onAction={canAdd && venueId ? () => setIsAdding(true) : undefined}
      />
      {isAdding && <RoomSheet venueId={venueId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
