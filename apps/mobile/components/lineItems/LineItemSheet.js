import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { getTaxDefault, ITEM_KINDS, RETURN_RATES_PCT } from '../../lib/domain/taxDefaults';
import {
  AmountField,
  ChipsField,
  FormSheet,
  NumberField,
  SwitchField,
  TextField,
  useAppForm,
} from '../form';
import { Button, Columns, KeyValueRow } from '../ui';
import {
  formatLineDescription,
  KIND_DESCRIPTIONS,
  parseLineDescription,
} from '../../lib/domain/lineDescriptions';
import { pricedItemSchema } from './lineItemSchema';
import { calculateItemPaise } from './lineItemText';

const NEW_ITEM = { kind: 'addon', description: '', qty: 1, unitPaise: null };

/** Adds an item that starts as `item`, or with `onRemove` edits it. Rate and SAC follow the kind. */
export function LineItemSheet({ item, venue, guests, allowPerGuest, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const initialItem = { ...NEW_ITEM, ...item };
  const defaultValues = {
    ...getTaxDefault(initialItem.kind, { venue }),
    ...(allowPerGuest && { perGuest: false }),
    ...initialItem,
    description: formatLineDescription(t, initialItem),
  };
  const form = useAppForm({ schema: pricedItemSchema, defaultValues });
  const { control } = form;
  const values = useWatch({ control });
  const chargesGst = venue?.chargesGst !== false;
  const isUnusualRate = values.gstRatePct !== null && !RETURN_RATES_PCT.includes(values.gstRatePct);

  function handleKindChange(kind) {
    const { gstRatePct, hsnSac } = getTaxDefault(kind, { venue, unitPaise: values.unitPaise });
    form.setValue('gstRatePct', gstRatePct);
    form.setValue('hsnSac', hsnSac);
    if (['', t(`items.kinds.${values.kind}`)].includes(values.description)) {
      form.setValue('description', kind === NEW_ITEM.kind ? '' : t(`items.kinds.${kind}`));
    }
  }

  function handlePriceChange(unitPaise) {
    const getRate = (paise) => getTaxDefault(values.kind, { venue, unitPaise: paise }).gstRatePct;
    if (values.gstRatePct === getRate(values.unitPaise)) {
      form.setValue('gstRatePct', getRate(unitPaise));
    }
  }

  function saveItem(fields) {
    const candidates = [initialItem.description, KIND_DESCRIPTIONS[fields.kind]];
    return onSave({
      ...fields,
      description: parseLineDescription(t, fields.description, candidates),
    });
  }

  return (
    <FormSheet
      form={form}
      title={onRemove ? t('items.edit') : t('items.add')}
      submitLabel={onRemove ? t('common.done') : t('common.add')}
      onSave={saveItem}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="kind"
        label={t('items.kind')}
        options={ITEM_KINDS.map((kind) => ({ value: kind, label: t(`items.kinds.${kind}`) }))}
        onValueChange={handleKindChange}
      />
      <TextField control={control} name="description" label={t('items.description')} />
      <Columns minWidth={150}>
        <NumberField control={control} name="qty" label={t('items.quantity')} decimals={3} />
        <AmountField
          control={control}
          name="unitPaise"
          label={chargesGst ? t('items.unitPrice') : t('items.price')}
          onValueChange={handlePriceChange}
        />
      </Columns>
      {chargesGst && (
        <Columns>
          <NumberField
            control={control}
            name="gstRatePct"
            label={t('items.gstRate')}
            decimals={2}
            suffix="%"
            warning={isUnusualRate ? t('items.unusualRate') : undefined}
          />
          <TextField control={control} name="hsnSac" label={t('items.sac')} inputMode="numeric" />
        </Columns>
      )}
      {allowPerGuest && (
        <SwitchField control={control} name="perGuest" label={t('items.perGuest')} />
      )}
      <KeyValueRow
        strong
        label={t('items.amount')}
        value={formatRupees(calculateItemPaise(values, guests))}
      />
      {onRemove && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('items.remove')}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
