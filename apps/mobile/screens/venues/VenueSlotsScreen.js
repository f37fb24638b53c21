import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatePill } from '../../components/sync/SyncStatePill';
import { EmptyState, FloatingButton, List, ListRow, Screen, Text } from '../../components/ui';
import { formatTimeRange } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { getSlotIcon } from '../../lib/domain/slots';
import { selectSortedSlots } from '../../store/calendar';
import { useRecords } from '../../store/hooks';
import { SlotSheet } from './SlotSheet';

const NEW_SLOT = { label: '', start: null, end: null, baseRatePaise: null };

/** A venue's time slots with their rates. */
export function VenueSlotsScreen({ venue }) {
  const { t } = useTranslation();
  const slots = sortBy(selectSortedSlots(useRecords(), venue.id), 'archived');
  const [editedSlot, setEditedSlot] = useState(null);
  const addSlot = () => setEditedSlot(NEW_SLOT);

  return (
    <Screen
      title={t('venues.slots')}
      subtitle={venue.name}
      scroll={false}
      floatingButton={
        slots.length > 0 && <FloatingButton label={t('venues.addSlot')} onPress={addSlot} />
      }
    >
      <List
        grouped
        data={slots}
        getSectionTitle={({ archived }) => (archived ? t('common.archived') : '')}
        renderItem={({ item }) => <SlotRow slot={item} onPress={() => setEditedSlot(item)} />}
        empty={
          <EmptyState
            icon="clock-outline"
            title={t('venues.noSlotsTitle')}
            message={t('venues.noSlotsMessage')}
            actionLabel={t('venues.addSlot')}
            onAction={addSlot}
          />
        }
      />
      {editedSlot && (
        <SlotSheet venueId={venue.id} slot={editedSlot} onClose={() => setEditedSlot(null)} />
      )}
    </Screen>
  );
}

function SlotRow({ slot, onPress }) {
  const { t } = useTranslation();
  const { baseRatePaise, muhuratRatePaise, weekendRatePaise } = slot;
  return (
    <ListRow
      icon={getSlotIcon(slot)}
      tone={slot.archived ? 'neutral' : 'primary'}
      title={slot.label}
      subtitle={formatTimeRange(t, slot.start, slot.end)}
      value={baseRatePaise && formatRupees(baseRatePaise)}
      trailing={slot.syncState && <SyncStatePill record={slot} />}
      onPress={onPress}
    >
      {muhuratRatePaise ? (
        <Text variant="caption" color="auspicious">
          {t('venues.muhuratAmount', { amount: formatRupees(muhuratRatePaise) })}
        </Text>
      ) : null}
      {weekendRatePaise ? (
        <Text variant="caption">
          {t('venues.weekendAmount', { amount: formatRupees(weekendRatePaise) })}
        </Text>
      ) : null}
    </ListRow>
  );
}
