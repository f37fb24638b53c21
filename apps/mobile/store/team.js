import sortBy from 'lodash/sortBy';

import { expandFlags, ROLES } from '../lib/domain/permissions';

/** @typedef {import('../lib/api/schema').components['schemas']['Member']} Member */

const MEMBER_STATUSES = ['active', 'invited', 'revoked'];

/** The roles that an owner can give and adjust. */
export const STAFF_ROLES = ROLES.filter((role) => role !== 'owner');

/**
 * @param {Member} member
 * @returns {'active' | 'invited' | 'revoked'}
 */
export function getMemberStatus({ active, userId }) {
  if (!active) return 'revoked';
  return userId ? 'active' : 'invited';
}

/** Lists the team by status, then role, then name. */
export function selectTeam(records) {
  return sortBy(records.list('member'), [
    (member) => MEMBER_STATUSES.indexOf(getMemberStatus(member)),
    ({ role }) => ROLES.indexOf(role),
    ({ name }) => name.toLowerCase(),
  ]);
}

/** Finds an active member other than `id` who has the same `phone` or `email`. */
export function findDuplicateMember(records, { id, phone, email }) {
  return records
    .list('member')
    .find(
      (other) =>
        other.active &&
        other.id !== id &&
        ((phone && other.phone === phone) || (email && other.email === email)),
    );
}

/** Reports whether the other permissions in `flags` grant `permission` anyway. */
export function isImpliedPermission(flags, permission) {
  return expandFlags(flags.filter((flag) => flag !== permission)).includes(permission);
}
