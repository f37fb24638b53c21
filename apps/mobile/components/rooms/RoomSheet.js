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
import { useActions, useRecords } from '../../store/hooks';
import { AmountField, FormSheet, TextField, useAppForm } from '../form';
import { CatalogRemovalButton } from '../operations/CatalogRemovalButton';
import { PresetField } from '../operations/PresetField';

function buildSchema(t, { otherRooms, isNew }) {
  const takenNumbers = otherRooms.map(({ number }) => number.toLowerCase());

  function checkNumbers(text, context) {
    const { numbers, error } = isNew ? parseRoomNumbers(text) : { numbers: [text] };
    const number = numbers.find((candidate) => takenNumbers.includes(candidate.toLowerCase()));
    const code = error ?? (number && 'exists');
    if (!code) return;
    context.addIssue(t(`rooms.inventory.errors.${code}`, { number, maximum: MAX_ROOMS_PER_ENTRY }));
  }

  const textSchema = isNew ? z.string() : z.string().trim().min(1).max(MAX_ROOM_NUMBER_LENGTH);
  return z.object({
    number: textSchema.superRefine(checkNumbers),
    type: nameSchema,
    ratePaise: amountSchema,
  });
}

/** Edits `room`, or without one adds a list or range of rooms to a venue. */
export function RoomSheet({ venueId, room, onClose }) {
  const { t } = useTranslation();
  const { saveMutation, createId } = useActions();
  const rooms = useRecords().listBy('room', 'venueId', venueId);
  const form = useAppForm({
    schema: buildSchema(t, { otherRooms: rooms.filter(({ id }) => id !== room?.id), isNew: !room }),
    defaultValues: {
      number: room?.number ?? '',
      type: room?.type ?? ROOM_TYPES.standard,
      ratePaise: room?.ratePaise ?? null,
    },
  });
  const { control } = form;
  const newCount = parseRoomNumbers(useWatch({ control, name: 'number' })).numbers.length;
  const newHint =
    newCount > 1 ? t('rooms.roomCount', { count: newCount }) : t('rooms.inventory.numbersHint');
  const types = new Set([...Object.values(ROOM_TYPES), ...rooms.map(({ type }) => type)]);
  const title = room ? t('rooms.roomName', { number: room.number }) : t('rooms.inventory.add');

  function saveRooms(values) {
    if (room) return saveMutation([buildUpdate('room', room, values)]);
    const buildRoom = (number) => buildCreate('room', createId(), { ...values, venueId, number });
    return saveMutation(parseRoomNumbers(values.number).numbers.map(buildRoom));
  }

  return (
    <FormSheet form={form} title={title} onSave={saveRooms} onClose={onClose}>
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
      {room && <CatalogRemovalButton entity="room" record={room} name={title} onDone={onClose} />}
    </FormSheet>
  );
}
