import uniq from 'lodash/uniq';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuspiciousDateNames } from '../../../components/bookings/AuspiciousDateNames';
import { joinFacts } from '../../../components/bookings/bookingText';
import { ChipsField, DateField, SelectField } from '../../../components/form';
import { Columns, Text } from '../../../components/ui';
import { formatRupees } from '../../../lib/domain/money';
import { selectAlternatives } from '../../../store/bookingAlternatives';
import { selectFunctionVenues } from '../../../store/bookings';
import { selectSlotAvailability } from '../../../store/calendar';
import { usePermittedVenues, useRecords, useToday } from '../../../store/hooks';
import { ConflictNotice } from './ConflictNotice';

function buildSlotOption({ slot, state, ratePaise }) {
  if (state !== 'free') {
    return { value: slot.id, label: slot.label, icon: 'alert-circle-outline', tone: 'danger' };
  }
  return { value: slot.id, label: joinFacts([slot.label, formatRupees(ratePaise)]) };
}

/**
 * The form's `venueId`, `date` and `slotIds`, with any clash and its alternatives. `booking` gives
 * the `id` and `parentBookingId`, and `onChange` receives each new venue and date.
 */
export function PlacementFields({ form, booking, slotConflicts, onChange }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const venues = selectFunctionVenues(records, usePermittedVenues(), booking);
  const { control } = form;
  const [venueId, date, slotIds] = useWatch({ control, name: ['venueId', 'date', 'slotIds'] });
  const candidate = { id: booking.id, venueId, date, slotIds };
  const slotOptions = selectSlotAvailability(records, venueId, date, booking.id).map(
    buildSlotOption,
  );
  // A saved booking may hold a slot that has since been archived.
  const archivedOptions = slotIds
    .filter((slotId) => !slotOptions.some(({ value }) => value === slotId))
    .map((slotId) => ({ value: slotId, label: records.get('slot', slotId)?.label }));
  const venueOptions = uniq([...venues, records.get('venue', venueId)]).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  function setPlacement(placement) {
    Object.entries(placement).forEach(([field, value]) =>
      form.setValue(field, value, { shouldDirty: true }),
    );
    onChange?.({ venueId, date, ...placement });
  }

  return (
    <>
      <Columns minWidth={150}>
        {venueOptions.length > 1 && (
          <SelectField
            control={control}
            name="venueId"
            label={t('common.venue')}
            options={venueOptions}
            onValueChange={(id) => id !== venueId && setPlacement({ venueId: id, slotIds: [] })}
          />
        )}
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          onValueChange={(nextDate) => setPlacement({ date: nextDate })}
        />
      </Columns>
      <AuspiciousDateNames date={date} venueId={venueId} />
      {date < today && (
        <Text variant="caption" color="warning">
          {t('bookings.form.pastDate')}
        </Text>
      )}
      <ChipsField
        multiple
        control={control}
        name="slotIds"
        label={t('bookings.form.slots')}
        options={[...slotOptions, ...archivedOptions]}
      />
      {slotConflicts.conflicts.length > 0 && (
        <ConflictNotice
          slotIds={slotIds}
          slotConflicts={slotConflicts}
          alternatives={selectAlternatives(records, candidate, venues)}
          onSelect={setPlacement}
        />
      )}
    </>
  );
}
