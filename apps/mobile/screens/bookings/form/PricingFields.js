import { useTranslation } from 'react-i18next';

import { AmountField, NumberField, useField } from '../../../components/form';
import { LineItemsField } from '../../../components/lineItems/LineItemsField';
import { PackageField } from '../../../components/packages/PackageField';
import { Columns } from '../../../components/ui';
import { groupDigits } from '../../../lib/domain/money';
import { useRecords } from '../../../store/hooks';

/** The fields that decide a draft's price: guests, package, items and discount. */
export function PricingFields({ form, draft, venue, hasDiscount }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { control } = form;
  const items = useField({ control, name: 'items' });
  const hasPackages = records.listBy('package', 'venueId', venue.id).some((item) => !item.archived);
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
        {hasPackages && (
          <PackageField
            venueId={venue.id}
            value={draft.packageId}
            onChange={(item) => form.setValue('packageId', item?.id ?? null, { shouldDirty: true })}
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
