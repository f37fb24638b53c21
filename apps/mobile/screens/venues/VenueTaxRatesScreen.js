import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  NumberField,
  TextField,
  useAppForm,
  useAsyncAction,
} from '../../components/form';
import { lineItemSchema } from '../../components/lineItems/lineItemSchema';
import { Button, Columns, ListCard, ListRow, Screen, Text } from '../../components/ui';
import { getTaxDefault, ITEM_KINDS, RETURN_RATES_PCT } from '../../lib/domain/taxDefaults';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions } from '../../store/hooks';

const schema = lineItemSchema.pick({ gstRatePct: true, hsnSac: true });

const hasOwnRate = (venue, kind) =>
  venue.taxDefaults.some((taxDefault) => taxDefault.kind === kind);

/** The GST rate and SAC with which each kind of item starts. */
export function VenueTaxRatesScreen({ venue }) {
  const { t } = useTranslation();
  const [editedKind, setEditedKind] = useState(null);
  return (
    <Screen title={t('venues.taxRates')} subtitle={venue.name} refreshable>
      <Text color="secondaryText">{t('venues.taxRatesMessage')}</Text>
      <ListCard>
        {ITEM_KINDS.map((kind) => {
          const { gstRatePct, hsnSac } = getTaxDefault(kind, { venue });
          return (
            <ListRow
              key={kind}
              chevron
              title={t(`items.kinds.${kind}`)}
              subtitle={t('items.sacAndRate', { sac: hsnSac, rate: gstRatePct })}
              onPress={() => setEditedKind(kind)}
            >
              {kind === 'room' && !hasOwnRate(venue, kind) && (
                <Text variant="caption">{t('venues.premiumRoomRate')}</Text>
              )}
            </ListRow>
          );
        })}
      </ListCard>
      {editedKind && (
        <TaxRateSheet venue={venue} kind={editedKind} onClose={() => setEditedKind(null)} />
      )}
    </Screen>
  );
}

function TaxRateSheet({ venue, kind, onClose }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const form = useAppForm({ schema, defaultValues: getTaxDefault(kind, { venue }) });
  const { control, formState } = form;
  const { isDirty } = formState;
  const ratePct = useWatch({ control, name: 'gstRatePct' });
  const otherDefaults = venue.taxDefaults.filter((taxDefault) => taxDefault.kind !== kind);
  const saveDefaults = (taxDefaults) =>
    saveMutation([buildUpdate('venue', venue, { taxDefaults })]);

  // An unchanged standard rate is not stored, since a stored room rate ignores the room's price.
  async function handleSave(values) {
    if (isDirty) await saveDefaults([...otherDefaults, { kind, ...values }]);
  }

  const reset = useAsyncAction(async () => {
    await saveDefaults(otherDefaults);
    onClose();
  });

  return (
    <FormSheet form={form} title={t(`items.kinds.${kind}`)} onSave={handleSave} onClose={onClose}>
      <Columns>
        <NumberField
          control={control}
          name="gstRatePct"
          label={t('items.gstRate')}
          decimals={2}
          suffix="%"
          warning={RETURN_RATES_PCT.includes(ratePct ?? 0) ? undefined : t('items.unusualRate')}
        />
        <TextField control={control} name="hsnSac" label={t('items.sac')} inputMode="numeric" />
      </Columns>
      {hasOwnRate(venue, kind) && (
        <Button
          variant="text"
          icon="restore"
          label={t('venues.useStandardRate')}
          onPress={reset.run}
        />
      )}
    </FormSheet>
  );
}
