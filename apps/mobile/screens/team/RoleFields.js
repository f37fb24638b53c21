import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '../../components/form';
import { Card, Icon, Row, Stack, Text } from '../../components/ui';
import { expandFlags, PERMISSIONS } from '../../lib/domain/permissions';
import { usePermittedVenues, useRecords } from '../../store/hooks';
import { STAFF_ROLES } from '../../store/team';

/** A member's venues and role, with what that role may do in this account. */
export function RoleFields({ control }) {
  const { t } = useTranslation();
  const venues = usePermittedVenues();
  const role = useWatch({ control, name: 'role' });
  const [rolePermission] = useRecords().listBy('rolePermission', 'role', role);
  const flags = expandFlags(rolePermission?.flags ?? []);
  const abilities = PERMISSIONS.filter((permission) => flags.includes(permission)).map(
    (permission) => t(`team.permissions.${permission}.label`),
  );

  return (
    <>
      <ChipsField
        multiple
        control={control}
        name="venueIds"
        label={t('team.worksAt')}
        options={venues.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChipsField
        control={control}
        name="role"
        label={t('team.role')}
        options={STAFF_ROLES.map((value) => ({ value, label: t(`team.roles.${value}`) }))}
      />
      <Card>
        <Stack gap="sm">
          {[t('team.baseAbility'), ...abilities].map((ability) => (
            <Row key={ability} align="flex-start">
              <Icon name="check" size={20} color="success" />
              <Stack grow>
                <Text>{ability}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </>
  );
}
