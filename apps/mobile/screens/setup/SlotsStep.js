import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/form';
import { Button, Card, IconButton, IconTile, Row, Stack } from '../../components/ui';
import { SlotTimeFields } from '../../components/venues/VenueFields';
import { getSlotIcon } from '../../lib/domain/slots';

const NEW_SLOT = { label: '', start: '15:00', end: '18:00', baseRatePaise: null };

/** The names and times of the venue's slots. */
export function SlotsStep({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'slots' });

  function removeSlot(slotIndex) {
    remove(slotIndex);
    // Another slot's error may name the removed one.
    form.clearErrors('slots');
  }

  return (
    <>
      {fields.map((field, slotIndex) => (
        <SlotCard
          key={field.id}
          form={form}
          prefix={`slots.${slotIndex}.`}
          onRemove={fields.length > 1 ? () => removeSlot(slotIndex) : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('venues.addSlot')}
        onPress={() => append(NEW_SLOT)}
      />
    </>
  );
}

function SlotCard({ form, prefix, onRemove }) {
  const { t } = useTranslation();
  const { control } = form;
  const [label, start] = useWatch({ control, name: [`${prefix}label`, `${prefix}start`] });
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={getSlotIcon({ start })} />
        <Stack grow>
          <TextField
            control={control}
            name={`${prefix}label`}
            aria-label={t('venues.slotName')}
            placeholder={t('venues.slotName')}
            autoCapitalize="words"
          />
        </Stack>
        {onRemove && (
          <View style={styles.removal}>
            <IconButton
              icon="trash-can-outline"
              color="secondaryText"
              label={t('common.removeItem', { name: label || t('sync.subjects.slot') })}
              onPress={onRemove}
            />
          </View>
        )}
      </Row>
      <SlotTimeFields
        control={control}
        prefix={prefix}
        onValueChange={() => form.trigger('slots')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  removal: { marginHorizontal: -10 },
});
