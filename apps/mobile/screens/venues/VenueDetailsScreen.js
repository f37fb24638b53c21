import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PhoneField, useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { Button, Screen } from '../../components/ui';
import { useGstinConfirmation } from '../../components/venues/useGstinConfirmation';
import { VenueBasicsFields, VenueGstFields } from '../../components/venues/VenueFields';
import { venueBasicsShape, venueGstShape } from '../../components/venues/venueSchemas';
import { allowBlank, phoneSchema } from '../../lib/i18n/validation';
import { useServices } from '../../lib/services/ServicesContext';
import { buildUpdate } from '../../lib/sync/changes';
import { useAccount, useActions, usePermissions } from '../../store/hooks';

const schema = z.object({ ...venueBasicsShape, ...venueGstShape, phone: allowBlank(phoneSchema) });

/** Edits what Setup asked about a venue, and its phone number. */
export function VenueDetailsScreen({ venue, navigation }) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const [loadedVenue] = useState(venue);
  const account = useAccount();
  // Setup names the account after its first venue, so a correction of that name applies to both.
  const renamesAccount = usePermissions().isOwner && account.name === loadedVenue.name;
  const confirmGstin = useGstinConfirmation(loadedVenue);
  const form = useAppForm({
    schema,
    defaultValues: { ...venue, gstin: venue.gstin ?? '', phone: venue.phone ?? '' },
  });
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (!(await confirmGstin(values.gstin))) return false;
    await saveMutation([
      buildUpdate('venue', loadedVenue, values),
      renamesAccount && buildUpdate('account', account, { name: values.name }),
    ]);
    snackbar.show(t('common.saved'));
    navigation.goBack();
    return true;
  });

  return (
    <Screen
      leading="close"
      title={t('venues.details')}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      <VenueBasicsFields control={form.control} />
      <PhoneField control={form.control} name="phone" optional hint={t('venues.phoneHint')} />
      <VenueGstFields form={form} />
    </Screen>
  );
}
