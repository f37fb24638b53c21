import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';

import { MAX_CHANGES_PER_MUTATION } from '../../lib/domain/limits';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, usePermittedVenues, useRecords } from '../../store/hooks';
import { buildNewVenueChanges } from '../../store/venues';
import { VenueWizard } from '../setup/VenueWizard';

/** Adds a venue with the steps of Setup. */
export function AddVenueScreen({ navigation }) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const { createId, saveMutation } = useActions();
  const records = useRecords();
  const [firstVenue] = usePermittedVenues();

  async function handleFinish(values) {
    // A copied menu can be longer than one mutation may be.
    const mutations = chunk(
      buildNewVenueChanges(records, values, createId),
      MAX_CHANGES_PER_MUTATION,
    );
    for (const changes of mutations) await saveMutation(changes);
    snackbar.show(t('venues.added', { name: values.name }));
    navigation.goBack();
  }

  return (
    <VenueWizard
      title={t('venues.add')}
      stateCode={firstVenue?.stateCode}
      onFinish={handleFinish}
    />
  );
}
