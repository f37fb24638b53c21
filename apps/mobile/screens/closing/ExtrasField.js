import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useField } from '../../components/form';
import { LineItemSheet } from '../../components/lineItems/LineItemSheet';
import { LineItemsField } from '../../components/lineItems/LineItemsField';
import { Chip, ChipRow } from '../../components/ui';
import { STANDARD_EXTRAS } from '../../lib/domain/extras';
import { formatRupees } from '../../lib/domain/money';
import { findPresetKey } from '../../lib/domain/presets';
import { getTaxDefault } from '../../lib/domain/taxDefaults';

function formatPreset(t, { description, unitPaise }) {
  const key = findPresetKey(STANDARD_EXTRAS, description);
  const name = key ? t(`invoices.closing.presets.${key}`) : description;
  return unitPaise ? `${name} · ${formatRupees(unitPaise)}` : name;
}

/** The form field `extras`. A preset with a price is added in one tap; one without asks for it. */
export function ExtrasField({ control, venue }) {
  const { t } = useTranslation();
  const { value: extras, setValue } = useField({ control, name: 'extras' });
  const [unpricedPreset, setUnpricedPreset] = useState(null);
  const standardPresets = Object.values(STANDARD_EXTRAS).map((description) => ({ description }));
  const presets = uniqBy([...venue.extraPresets, ...standardPresets], ({ description }) =>
    description.toLowerCase(),
  );
  const addExtra = (fields) =>
    setValue([
      ...extras,
      { kind: 'addon', qty: 1, ...getTaxDefault('addon', { venue }), ...fields },
    ]);

  return (
    <LineItemsField
      title={t('invoices.closing.extras')}
      emptyText={t('invoices.closing.noExtras')}
      items={extras}
      venue={venue}
      onChange={setValue}
    >
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.description}
            icon="plus"
            label={formatPreset(t, preset)}
            onPress={() => (preset.unitPaise ? addExtra(preset) : setUnpricedPreset(preset))}
          />
        ))}
      </ChipRow>
      {unpricedPreset && (
        <LineItemSheet
          item={unpricedPreset}
          venue={venue}
          onSave={addExtra}
          onClose={() => setUnpricedPreset(null)}
        />
      )}
    </LineItemsField>
  );
}
