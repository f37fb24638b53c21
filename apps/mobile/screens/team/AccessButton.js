import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Button, useConfirm } from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';
import { findDuplicateMember } from '../../store/team';
import { formatMemberName } from './memberText';

/** Revokes an active member's access, or gives a revoked member's back. */
export function AccessButton({ member, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const records = useRecords();

  async function saveAccess(active) {
    await saveMutation([buildUpdate('member', member, { active })]);
    snackbar.show(t('common.saved'));
    onDone();
  }

  const revoke = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.revokeTitle', { name: formatMemberName(member) }),
      message: t('team.revokeMessage'),
      confirmLabel: t('team.revoke'),
      destructive: true,
    });
    if (isConfirmed) await saveAccess(false);
  });

  const restore = useAsyncAction(async () => {
    if (findDuplicateMember(records, member)) snackbar.show(t('team.duplicate'));
    else await saveAccess(true);
  });

  return member.active ? (
    <Button
      variant="dangerText"
      icon="account-remove-outline"
      label={t('team.revoke')}
      onPress={revoke.run}
    />
  ) : (
    <Button variant="secondary" label={t('team.restore')} onPress={restore.run} />
  );
}
