import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuspiciousDateNames } from '../../components/bookings/AuspiciousDateNames';
import { DateAvailability } from '../../components/bookings/DateAvailability';
import { EventTypeField } from '../../components/bookings/EventTypeField';
import { CustomerField } from '../../components/customers/CustomerField';
import {
  AmountField,
  ChipsField,
  DateField,
  NumberField,
  SelectField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, Columns, Screen, useIsNarrow } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { ENQUIRY_SOURCES } from '../../lib/domain/enquiries';
import { groupDigits } from '../../lib/domain/money';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useRecords, useToday } from '../../store/hooks';
import { buildEnquiryChanges, buildEnquiryValues, enquirySchema } from './enquiryForm';

/** Records or edits an enquiry. Only the name and phone number are required. */
export function EnquiryFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { snackbar } = useServices();
  const { saveMutation, createId } = useActions();
  const { venue: selectedVenue, venues } = useVenueSelection({ allowAll: false });
  const records = useRecords();
  const today = useToday();
  const params = { venueId: selectedVenue?.id, ...omitBy(route.params, isNil) };
  const [enquiry] = useState(() => records.get('enquiry', params.enquiryId));
  const form = useAppForm({
    schema: enquirySchema,
    defaultValues: buildEnquiryValues(records, { ...params, enquiry, today }),
  });
  const { control } = form;
  const [venueId, eventDate, guests] = useWatch({
    control,
    name: ['venueId', 'eventDate', 'guests'],
  });
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await saveMutation(buildEnquiryChanges(records, { enquiry, values, createId }));
    snackbar.show(t('enquiries.saved'));
    navigation.goBack();
  });

  const venue = records.get('venue', venueId);
  const dateWarning = eventDate && eventDate < today && t('bookings.form.pastDate');
  const capacityWarning =
    guests > venue?.capacity &&
    t('bookings.form.overCapacity', { venue: venue.name, capacity: groupDigits(venue.capacity) });
  const sourceOptions = ENQUIRY_SOURCES.map((source) => ({
    value: source,
    label: t(`enquiries.sources.${source}`),
  }));

  return (
    <Screen
      title={enquiry ? t('enquiries.editTitle') : t('enquiries.newTitle')}
      leading="close"
      footer={<Button label={t('enquiries.save')} loading={isSubmitting} onPress={submit} />}
    >
      <CustomerField form={form} autoFocus={!enquiry} isLocked={Boolean(enquiry?.bookingId)} />
      <ChipsField
        scroll={!isNarrow}
        control={control}
        name="source"
        label={t('enquiries.source')}
        options={sourceOptions}
      />
      <Columns minWidth={180}>
        {venues.length !== 1 && (
          <SelectField
            control={control}
            name="venueId"
            label={t('common.venue')}
            options={venues.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <DateField
          optional
          control={control}
          name="eventDate"
          label={t('enquiries.eventDate')}
          warning={dateWarning}
        />
      </Columns>
      {eventDate && venueId ? (
        <>
          <AuspiciousDateNames date={eventDate} venueId={venueId} />
          <DateAvailability date={eventDate} venueId={venueId} />
        </>
      ) : null}
      <EventTypeField optional control={control} name="eventType" />
      <Columns minWidth={140}>
        <NumberField
          optional
          control={control}
          name="guests"
          label={t('enquiries.guests')}
          warning={capacityWarning}
        />
        <AmountField optional control={control} name="budgetPaise" label={t('enquiries.budget')} />
      </Columns>
      <DateField optional control={control} name="followUpOn" label={t('enquiries.followUp.on')} />
      <TextField optional multiline control={control} name="note" label={t('common.note')} />
    </Screen>
  );
}
