import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useField } from '../../components/form';
import { LineItemSheet } from '../../components/lineItems/LineItemSheet';
import { LineItemsField } from '../../components/lineItems/LineItemsField';
import { Chip, ChipRow } from '../../components/ui';
import { listExtraPresets } from '../../lib/domain/extras';
import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { formatRupees } from '../../lib/domain/money';
import { getTaxDefault } from '../../lib/domain/taxDefaults';

function formatPreset(t, { description, unitPaise }) {
  const name = formatLineDescription(t, { description });
  return unitPaise ? `${name} · ${formatRupees(unitPaise)}` : name;
}

/** The form field `extras`. A preset with a price is added in one tap; one without asks for it. */
export function ExtrasField({ control, venue }) {
  const { t } = useTranslation();
  const { value: extras, setValue } = useField({ control, name: 'extras' });
  const [unpricedPreset, setUnpricedPreset] = useState(null);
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
        {listExtraPresets(venue).map((preset) => (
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
