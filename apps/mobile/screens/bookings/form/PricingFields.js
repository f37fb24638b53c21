import { useTranslation } from 'react-i18next';

import { AmountField, NumberField, useField } from '../../../components/form';
import { LineItemsField } from '../../../components/lineItems/LineItemsField';
import { PackageField } from '../../../components/packages/PackageField';
import { Columns } from '../../../components/ui';
import { groupDigits } from '../../../lib/domain/money';
import { selectPackageChoices } from '../../../store/catalog';
import { useRecords } from '../../../store/hooks';

/** The fields that decide a draft's price: guests, package, items and discount. */
export function PricingFields({ form, draft, venue, hasDiscount }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { control } = form;
  const items = useField({ control, name: 'items' });
  const packages = selectPackageChoices(records, venue.id, draft.packageId);
  const capacityWarning =
    draft.guests > venue.capacity &&
    t('bookings.form.overCapacity', { venue: venue.name, capacity: groupDigits(venue.capacity) });

  return (
    <>
      <Columns minWidth={150}>
        <NumberField
          control={control}
          name="guests"
          label={t('bookings.form.guests')}
          warning={capacityWarning}
        />
        {packages.length > 0 && (
          <PackageField
            packages={packages}
            value={draft.packageId}
            onChange={(id) => form.setValue('packageId', id, { shouldDirty: true })}
          />
        )}
      </Columns>
      <LineItemsField
        items={items.value}
        error={items.error}
        venue={venue}
        guests={draft.guests ?? undefined}
        emptyText={
          draft.slotIds.length > 0 ? t('bookings.detail.noItems') : t('bookings.form.noItems')
        }
        onChange={items.setValue}
      />
      {hasDiscount && (
        <AmountField
          optional
          control={control}
          name="discountPaise"
          label={t('bookings.form.discount')}
        />
      )}
    </>
  );
}
