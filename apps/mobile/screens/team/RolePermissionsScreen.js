import xor from 'lodash/xor';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import {
  Button,
  ChipGroup,
  ListCard,
  Screen,
  SwitchRow,
  Text,
  useIsNarrow,
} from '../../components/ui';
import { DEFAULT_ROLE_FLAGS, PERMISSIONS } from '../../lib/domain/permissions';
import { useServices } from '../../lib/services/ServicesContext';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';
import { isImpliedPermission, STAFF_ROLES } from '../../store/team';

const schema = z.record(z.string(), z.array(z.enum(PERMISSIONS)));

/** Lets the owner choose what each role may do. */
export function RolePermissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const [rolePermissions] = useState(useRecords().list('rolePermission'));
  const [role, setRole] = useState(STAFF_ROLES[0]);
  const form = useAppForm({
    schema,
    defaultValues: Object.fromEntries(rolePermissions.map((record) => [record.role, record.flags])),
  });
  const flags = useWatch({ control: form.control })[role];
  const setFlags = (nextFlags) => form.setValue(role, nextFlags, { shouldDirty: true });
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async (flagsByRole) => {
    await saveMutation(
      rolePermissions.map((record) =>
        buildUpdate('rolePermission', record, { flags: flagsByRole[record.role] }),
      ),
    );
    snackbar.show(t('common.saved'));
    navigation.goBack();
  });

  // In a narrow window a scrolling row would hide the last roles, so the chips wrap in the body.
  const roleChips = (
    <ChipGroup
      scroll={!isNarrow}
      options={STAFF_ROLES.map((value) => ({ value, label: t(`team.roles.${value}`) }))}
      value={role}
      onChange={setRole}
    />
  );

  return (
    <Screen
      leading="close"
      title={t('team.permissionsTitle')}
      toolbar={!isNarrow && roleChips}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submit} />}
    >
      {isNarrow && roleChips}
      <Text color="secondaryText">{t('team.permissionsMessage')}</Text>
      <ListCard>
        {PERMISSIONS.map((permission) => {
          const isImplied = isImpliedPermission(flags, permission);
          return (
            <SwitchRow
              key={permission}
              label={t(`team.permissions.${permission}.label`)}
              description={
                isImplied ? t('team.implied') : t(`team.permissions.${permission}.description`)
              }
              value={isImplied || flags.includes(permission)}
              disabled={isImplied}
              onChange={() => setFlags(xor(flags, [permission]))}
            />
          );
        })}
      </ListCard>
      <Button
        variant="text"
        icon="restore"
        label={t('team.reset')}
        disabled={xor(flags, DEFAULT_ROLE_FLAGS[role]).length === 0}
        onPress={() => setFlags(DEFAULT_ROLE_FLAGS[role])}
      />
    </Screen>
  );
}
