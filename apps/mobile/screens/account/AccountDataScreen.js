import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { useWorkbookSharing } from '../../components/sharing/useWorkbookSharing';
import {
  Button,
  Card,
  IconTile,
  Row,
  Screen,
  Stack,
  Text,
  useConfirm,
  useIsNarrow,
} from '../../components/ui';
import { useAccount, useActions, useAppStore, usePermissions, useToday } from '../../store/hooks';
import { selectWaitingCount } from '../../store/queue';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** The owner exports or deletes the account. Any other member can leave it. */
export function AccountDataScreen() {
  const { t } = useTranslation();
  const { isOwner } = usePermissions();
  const name = useAccount()?.name;
  return (
    <Screen title={t('account.title')}>
      {isOwner ? <OwnerActions name={name} /> : <LeaveAction name={name} />}
    </Screen>
  );
}

function ActionCard({ icon, tone, title, message, children }) {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <Stack grow>
          <Text role="heading" variant="section">
            {title}
          </Text>
        </Stack>
      </Row>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Card>
  );
}

function OwnerActions({ name }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const { run, isRunning } = useWorkbookSharing(`Toran-${useToday()}.xlsx`, (api) =>
    api.exports.exportAccount(),
  );
  return (
    <>
      <ActionCard
        icon="file-excel-outline"
        tone="success"
        title={t('account.export.title')}
        message={t('account.export.message')}
      >
        <Button label={t('account.export.action')} loading={isRunning} onPress={run} />
      </ActionCard>
      <ActionCard
        icon="trash-can-outline"
        tone="danger"
        title={t('account.delete.title')}
        message={t('account.delete.message', { name })}
      >
        <Text variant="bodyStrong">{t('account.delete.advice')}</Text>
        <Button
          variant="danger"
          label={t('account.delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      </ActionCard>
      {isDeleting && <DeleteAccountSheet name={name} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

function LeaveAction({ name }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { leaveAccount } = useActions();
  const waitingCount = useAppStore(selectWaitingCount);
  const { run, isRunning } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('account.leave.confirmTitle', { name }),
      message: waitingCount > 0 && t('account.leave.waiting', { count: waitingCount }),
      confirmLabel: t('account.leave.action'),
      destructive: true,
    });
    if (isConfirmed) await leaveAccount();
  });
  return (
    <ActionCard
      icon="exit-run"
      tone="danger"
      title={t('account.leave.title', { name })}
      message={t('account.leave.message')}
    >
      <Button
        variant="danger"
        label={t('account.leave.action')}
        loading={isRunning}
        onPress={run}
      />
    </ActionCard>
  );
}
