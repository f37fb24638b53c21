import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/form';
import { VenueBasicsFields, VenueGstFields } from '../../components/venues/VenueFields';
import { usePermissions, usePermittedVenues, useRecords } from '../../store/hooks';
import { selectSlotCopies } from '../../store/venues';
import { buildStandardSlots } from './wizardSchemas';

/** The venue's name, size and GST details, and the venue to copy from, if there is one. */
export function DetailsStep({ form }) {
  const { t } = useTranslation();
  const records = useRecords();
  const venues = usePermittedVenues();
  const { can, canSeePrices } = usePermissions();
  // A copy creates menu items and packages, with their prices.
  const canCopy = venues.length > 0 && can('catalog.write') && canSeePrices;

  function handleSourceChange(sourceVenueId) {
    const copies = sourceVenueId ? selectSlotCopies(records, sourceVenueId) : [];
    form.setValue('slots', copies.length > 0 ? copies : buildStandardSlots(t));
  }

  return (
    <>
      <VenueBasicsFields control={form.control} />
      <VenueGstFields form={form} />
      {canCopy && (
        <SelectField
          control={form.control}
          name="sourceVenueId"
          label={t('setup.copyFrom')}
          options={[
            { value: null, label: t('common.none') },
            ...venues.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onValueChange={handleSourceChange}
        />
      )}
    </>
  );
}
