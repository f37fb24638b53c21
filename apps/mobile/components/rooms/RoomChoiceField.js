import groupBy from 'lodash/groupBy';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { formatRoomType } from '../../lib/domain/rooms';
import { useRecords } from '../../store/hooks';
import { FieldError, useField } from '../form';
import { Chip, ChipRow, SectionHeader, Stack, Text } from '../ui';

/** Chooses room ids, grouped by type. A room in `takenRoomIds` is marked, and red once chosen. */
export function RoomChoiceField({ control, name, rooms, takenRoomIds, multiple }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { value, setValue, error } = useField({ control, name });
  const hasSeveralVenues = rooms.some(({ venueId }) => venueId !== rooms[0].venueId);
  const freeRoomIds = rooms.map(({ id }) => id).filter((id) => !takenRoomIds.has(id));
  const groups = groupBy(rooms, ({ venueId, type, ratePaise }) =>
    [
      hasSeveralVenues && records.get('venue', venueId)?.name,
      formatRoomType(t, type),
      formatRupees(ratePaise),
    ]
      .filter(Boolean)
      .join(' · '),
  );

  function renderRoom({ id, number }) {
    const isTaken = takenRoomIds.has(id);
    return (
      <Chip
        key={id}
        role={multiple ? 'checkbox' : 'radio'}
        label={number}
        aria-label={isTaken ? t('rooms.form.takenLabel', { number }) : number}
        icon={isTaken ? 'lock-outline' : undefined}
        tone={isTaken ? 'danger' : 'primary'}
        selected={value.includes(id)}
        onPress={() => setValue(multiple ? xor(value, [id]) : [id])}
      />
    );
  }

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('rooms.title')}
        actionLabel={multiple && freeRoomIds.length > 1 && t('rooms.form.selectFree')}
        onAction={() => setValue(freeRoomIds)}
      />
      {Object.entries(groups).map(([heading, groupRooms]) => (
        <Stack key={heading} gap="xs">
          <Text variant="caption">{heading}</Text>
          <ChipRow>{groupRooms.map(renderRoom)}</ChipRow>
        </Stack>
      ))}
      <FieldError message={error} />
    </Stack>
  );
}
