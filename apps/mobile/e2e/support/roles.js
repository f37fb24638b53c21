import { buildRawUpdate } from '../../test/changes';

/** Replaces the permissions of `role` in the account of the `owner` client. */
export async function setRoleFlags(owner, role, flags) {
  const rolePermissions = await owner.listRecords('rolePermission');
  const rolePermission = rolePermissions.find((record) => record.role === role);
  await owner.push([buildRawUpdate('rolePermission', rolePermission, { flags })]);
}
