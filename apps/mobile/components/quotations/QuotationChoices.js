import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applySuggestedLines } from '../../lib/domain/suggestedLines';
import { selectSortedSlots } from '../../store/calendar';
import { selectPackageChoices } from '../../store/catalog';
import { useRecords } from '../../store/hooks';
import { selectSuggestedItems } from '../../store/quotations';
import { DateAvailability } from '../bookings/DateAvailability';
import { Field, NumberField } from '../form';
import { PackageField } from '../packages/PackageField';
import { ChipGroup, Columns } from '../ui';

/** A quotation's slots, guests and package. The slots and the package fill in its items. */
export function QuotationChoices({ form, enquiry }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { venueId, eventDate } = enquiry;
  const [slotIds, packageId] = useWatch({ control: form.control, name: ['slotIds', 'packageId'] });
  const slots = selectSortedSlots(records, venueId).filter(
    ({ id, archived }) => !archived || slotIds.includes(id),
  );
  const packages = selectPackageChoices(records, venueId, packageId);

  function setChoice(name, value) {
    const items = applySuggestedLines(
      form.getValues('items'),
      selectSuggestedItems(records, enquiry, { slotIds, packageId }),
      selectSuggestedItems(records, enquiry, { slotIds, packageId, [name]: value }),
    );
    form.setValue(name, value, { shouldDirty: true });
    form.setValue('items', items, { shouldDirty: true });
    form.clearErrors('items');
  }

  return (
    <>
      <Field label={t('quotations.slots')} hint={t('quotations.noHold')}>
        <ChipGroup
          multiple
          options={slots.map(({ id, label }) => ({ value: id, label }))}
          value={slotIds}
          onChange={(value) => setChoice('slotIds', value)}
        />
        <DateAvailability date={eventDate} venueId={venueId} />
      </Field>
      <Columns minWidth={140}>
        <NumberField control={form.control} name="guests" label={t('enquiries.guests')} />
        {packages.length > 0 && (
          <PackageField
            packages={packages}
            value={packageId}
            onChange={(id) => setChoice('packageId', id)}
          />
        )}
      </Columns>
    </>
  );
}
