import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  PhoneField,
  RemovalButton,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import {
  Button,
  KeyValueRow,
  NotFoundState,
  Screen,
  SegmentedControl,
  useConfirm,
} from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermittedVenues, useRecords } from '../../store/hooks';
import { findDuplicateMember } from '../../store/team';
import { buildMemberSchema } from './memberSchema';
import { formatMemberContact, formatMemberName } from './memberText';
import { RoleFields } from './RoleFields';
import { useInvitationSharing } from './useInvitationSharing';

/** Invites a person, or changes the member with `memberId`. Saving a revoked member restores them. */
export function MemberFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const records = useRecords();
  const memberId = route.params.memberId;
  const [member] = useState(records.get('member', memberId));
  if (!memberId || member) return <MemberForm member={member} onDone={navigation.goBack} />;
  return (
    <Screen title={t('more.links.Team')}>
      <NotFoundState />
    </Screen>
  );
}

function MemberForm({ member, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { snackbar } = useServices();
  const { createId, saveMutation } = useActions();
  const records = useRecords();
  const venues = usePermittedVenues();
  const shareInvitation = useInvitationSharing();
  const [channel, setChannel] = useState(member?.email ? 'email' : 'phone');
  const form = useAppForm({
    schema: buildMemberSchema({ records, member, channel }),
    defaultValues: {
      name: member?.name ?? '',
      phone: member?.phone ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'frontdesk',
      venueIds: member?.venueIds ?? (venues.length === 1 ? [venues[0].id] : []),
    },
  });
  const { control } = form;
  useDiscardGuard(form);

  async function invite(values) {
    await saveMutation([buildCreate('member', createId(), values)]);
    onDone();
    const shouldShare = await confirm({
      title: t('team.invitedTitle', { name: values.name }),
      message: t('team.invitedMessage', { contact: formatMemberContact(values) }),
      confirmLabel: t('team.sendOnWhatsApp'),
      cancelLabel: t('team.notNow'),
    });
    if (shouldShare) await shareInvitation(values);
  }

  async function update(values) {
    if (!member.active && findDuplicateMember(records, { ...member, ...values })) {
      snackbar.show(t('team.duplicate'));
      return false;
    }
    await saveMutation([buildUpdate('member', member, { ...values, active: true })]);
    snackbar.show(t('common.saved'));
    onDone();
    return true;
  }

  const { submit, isSubmitting } = useSubmit(form, member ? update : invite);
  const updateLabel = member?.active ? t('common.save') : t('team.restore');
  const ContactField = channel === 'phone' ? PhoneField : EmailField;

  return (
    <Screen
      leading="close"
      title={member ? formatMemberName(member) : t('team.invite')}
      footer={
        <Button
          label={member ? updateLabel : t('team.addToTeam')}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      {member?.userId ? (
        <KeyValueRow label={t('team.signsInWith')} value={formatMemberContact(member)} />
      ) : (
        <>
          <SegmentedControl
            options={[
              { value: 'phone', label: t('auth.mobile') },
              { value: 'email', label: t('auth.email') },
            ]}
            value={channel}
            onChange={setChannel}
          />
          <ContactField control={control} name={channel} />
        </>
      )}
      {member?.role !== 'owner' && <RoleFields control={control} />}
      {member?.active && member.role !== 'owner' && (
        <RemovalButton
          form={form}
          label={t('team.revoke')}
          title={t('team.revokeTitle', { name: formatMemberName(member) })}
          message={member.userId ? t('team.revokeMessage') : undefined}
          buildChanges={() => [buildUpdate('member', member, { active: false })]}
        />
      )}
    </Screen>
  );
}
