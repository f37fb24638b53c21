import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../components/account/useSignOut';
import { useAsyncAction } from '../../components/form';
import { Button } from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useRecords } from '../../store/hooks';
import { buildNewVenueChanges } from '../../store/venues';
import { VenueWizard } from './VenueWizard';

/** Creates a new user's account with its first venue. */
export function SetupScreen() {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const { api, createAccount, createId, switchAccount } = useActions();
  const records = useRecords();
  const signOut = useSignOut(t('common.discard.message'));
  // A retry after a lost reply must name the same account.
  const [accountId] = useState(createId);

  const joinTeam = useAsyncAction(async () => {
    const [membership] = await api.auth.listMemberships();
    if (membership) await switchAccount(membership.accountId);
    else snackbar.show(t('setup.noInvitation'));
  });

  function handleFinish(values) {
    const changes = buildNewVenueChanges(records, values, createId);
    return createAccount({ id: accountId, name: values.name }, changes);
  }

  return (
    <VenueWizard title={t('setup.title')} onExit={signOut} onFinish={handleFinish}>
      <Button
        compact
        variant="text"
        label={t('setup.joinTeam')}
        loading={joinTeam.isRunning}
        onPress={joinTeam.run}
      />
    </VenueWizard>
  );
}
