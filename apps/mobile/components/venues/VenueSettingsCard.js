import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STATES } from '../../lib/domain/states';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';
import { selectActiveSlots } from '../../store/venues';
import { useAsyncAction } from '../form';
import { ListCard, ListRow, OptionPicker } from '../ui';

/** The links to each of a venue's settings. */
export function VenueSettingsCard({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slots = selectActiveSlots(useRecords(), venue.id);
  const linkTo = (routeName) => () => navigation.navigate(routeName, { venueId: venue.id });

  return (
    <ListCard>
      <ListRow
        icon="office-building-outline"
        title={t('venues.details')}
        subtitle={[t(`venues.types.${venue.type}`), t(`states.${venue.stateCode}`)].join(' · ')}
        onPress={linkTo('VenueDetails')}
      />
      <ListRow
        icon="clock-outline"
        title={t('venues.slots')}
        subtitle={slots.map(({ label }) => label).join(' · ') || t('venues.noSlotsTitle')}
        onPress={linkTo('VenueSlots')}
      />
      <ListRow
        icon="file-document-outline"
        title={t('invoices.details.title')}
        subtitle={t('venues.billingSummary')}
        onPress={linkTo('BillingDetails')}
      />
      {venue.chargesGst && (
        <ListRow
          icon="percent-outline"
          title={t('venues.taxRates')}
          onPress={linkTo('VenueTaxRates')}
        />
      )}
      <ListRow
        icon="cash-clock"
        title={t('payments.defaults.title')}
        onPress={linkTo('BillingDefaults')}
      />
      <FestivalRegionRow venue={venue} />
    </ListCard>
  );
}

function FestivalRegionRow({ venue }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const regionSave = useAsyncAction((festivalRegion) =>
    saveMutation([buildUpdate('venue', venue, { festivalRegion })]),
  );
  const stateOptions = STATES.map(({ code, region }) => ({
    value: region,
    label: t(`states.${code}`),
  }));
  const options = [
    { value: null, label: t('venues.ownRegion') },
    { value: 'IN', label: t('venues.nationalRegion') },
    ...sortBy(stateOptions, 'label'),
  ];
  const region = venue.festivalRegion ?? null;

  return (
    <>
      <ListRow
        icon="flower-outline"
        title={t('venues.festivalRegion')}
        subtitle={options.find(({ value }) => value === region)?.label}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionPicker
        visible={isPickerOpen}
        title={t('venues.festivalRegion')}
        options={options}
        value={region}
        onSelect={regionSave.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
