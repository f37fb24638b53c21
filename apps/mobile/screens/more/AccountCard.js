import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Button, ListCard, ListRow, OptionPicker } from '../../components/ui';
import { useAccount, useActions, useAppStore, useMember } from '../../store/hooks';
import { useServerData } from '../../store/useServerData';

const fetchMemberships = (api) => api.auth.listMemberships();

/** The open account and the member's role, with a way to the user's other accounts. */
export function AccountCard() {
  const { t } = useTranslation();
  const account = useAccount();
  const member = useMember();
  const storedMemberships = useAppStore((state) => state.session?.memberships);
  const { data: loadedMemberships, reload } = useServerData(fetchMemberships);
  const memberships = loadedMemberships ?? storedMemberships ?? [];
  // The tab stays mounted, and an invitation may arrive at any time.
  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );
  const { switchAccount } = useActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const accountSwitch = useAsyncAction(async (accountId) => {
    if (accountId !== account.id) await switchAccount(accountId);
  });
  if (!account || !member) return null;

  return (
    <>
      <ListCard>
        <ListRow
          icon="storefront-outline"
          tone="warning"
          title={account.name}
          subtitle={[member.name, t(`team.roles.${member.role}`)].filter(Boolean).join(' · ')}
          trailing={
            memberships.length > 1 && (
              <Button
                compact
                variant="secondary"
                label={t('more.switch')}
                aria-label={t('more.switchAccount')}
                loading={accountSwitch.isRunning}
                onPress={() => setIsPickerOpen(true)}
              />
            )
          }
        />
      </ListCard>
      <OptionPicker
        visible={isPickerOpen}
        title={t('more.switchAccount')}
        options={memberships.map(({ accountId, accountName, role }) => ({
          value: accountId,
          label: accountName,
          description: t(`team.roles.${role}`),
          icon: 'storefront-outline',
        }))}
        value={account.id}
        onSelect={accountSwitch.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
