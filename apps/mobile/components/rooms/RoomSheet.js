import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  MAX_ROOM_NUMBER_LENGTH,
  MAX_ROOMS_PER_ENTRY,
  parseRoomNumbers,
} from '../../lib/domain/roomNumbers';
import { formatRoomType, ROOM_TYPES } from '../../lib/domain/rooms';
import { amountSchema, nameSchema } from '../../lib/i18n/validation';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermittedVenues, useRecords } from '../../store/hooks';
import { AmountField, FormSheet, PresetField, SelectField, TextField, useAppForm } from '../form';
import { CatalogRemovalButtons } from '../catalog/CatalogRemovalButtons';

function buildSchema(t, records, room) {
  function checkNumbers({ venueId, number: text }, context) {
    const takenNumbers = records
      .listBy('room', 'venueId', venueId)
      .filter(({ id }) => id !== room?.id)
      .map(({ number }) => number.toLowerCase());
    const { numbers, error } = room ? { numbers: [text] } : parseRoomNumbers(text);
    const number = numbers.find((candidate) => takenNumbers.includes(candidate.toLowerCase()));
    const code = error ?? (number && 'exists');
    if (!code) return;
    const message = t(`rooms.inventory.errors.${code}`, { number, maximum: MAX_ROOMS_PER_ENTRY });
    context.addIssue({ code: 'custom', path: ['number'], message });
  }

  return z
    .object({
      venueId: z.string(),
      number: room ? z.string().trim().min(1).max(MAX_ROOM_NUMBER_LENGTH) : z.string(),
      type: nameSchema,
      ratePaise: amountSchema,
    })
    .superRefine(checkNumbers);
}

/** Edits `room`, or without one adds a list or range of rooms. `venueId` is the suggested venue. */
export function RoomSheet({ venueId, room, onClose }) {
  const { t } = useTranslation();
  const { saveMutation, createId } = useActions();
  const records = useRecords();
  const venues = usePermittedVenues();
  const rooms = records.list('room');
  const form = useAppForm({
    schema: buildSchema(t, records, room),
    defaultValues: room ?? { venueId, number: '', type: ROOM_TYPES.standard, ratePaise: null },
  });
  const { control } = form;
  const newCount = parseRoomNumbers(useWatch({ control, name: 'number' })).numbers.length;
  const newHint =
    newCount > 1 ? t('rooms.roomCount', { count: newCount }) : t('rooms.inventory.numbersHint');
  const types = new Set([...Object.values(ROOM_TYPES), ...rooms.map(({ type }) => type)]);
  const title = room ? t('rooms.roomName', { number: room.number }) : t('rooms.inventory.add');

  function saveRooms(values) {
    if (room) return saveMutation([buildUpdate('room', room, values)]);
    const buildRoom = (number) => buildCreate('room', createId(), { ...values, number });
    return saveMutation(parseRoomNumbers(values.number).numbers.map(buildRoom));
  }

  return (
    <FormSheet form={form} title={title} onSave={saveRooms} onClose={onClose}>
      {!room && venues.length > 1 && (
        <SelectField
          control={control}
          name="venueId"
          label={t('common.venue')}
          options={venues.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        control={control}
        name="number"
        label={room ? t('rooms.inventory.number') : t('rooms.inventory.numbers')}
        hint={room ? undefined : newHint}
        autoCorrect={false}
      />
      <PresetField
        control={control}
        name="type"
        label={t('rooms.inventory.type')}
        options={[...types].map((value) => ({ value, label: formatRoomType(t, value) }))}
      />
      <AmountField control={control} name="ratePaise" label={t('rooms.inventory.rate')} />
      {room && <CatalogRemovalButtons entity="room" record={room} name={title} onDone={onClose} />}
    </FormSheet>
  );
}
