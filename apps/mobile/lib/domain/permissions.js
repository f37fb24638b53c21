import { getSchema } from './limits';

/** @typedef {import('../api/schema').components['schemas']['Member']} Member */
/** @typedef {import('../api/schema').components['schemas']['Permission']} Permission */
/** @typedef {import('../api/schema').components['schemas']['RolePermission']} RolePermission */

/** @type {Permission[]} */
export const PERMISSIONS = getSchema('Permission').enum;
export const ROLES = getSchema('Role').enum;

/** The flags with which a new account's roles start. The owner always has every permission. */
export const DEFAULT_ROLE_FLAGS = {
  manager: PERMISSIONS.filter((permission) => permission !== 'settings.write'),
  accountant: ['invoice.issue', 'payment.write', 'payment.read', 'reports.read'],
  frontdesk: ['booking.write', 'enquiry.write'],
  staff: [],
};

const FLAGS_IMPLYING_PAYMENT_READ = ['invoice.issue', 'payment.write', 'reports.read'];
export const PRICE_PERMISSIONS = ['booking.write', 'enquiry.write', 'payment.read'];

/** Returns `flags` with the permissions that they imply. */
export function expandFlags(flags) {
  const impliesPaymentRead = flags.some((flag) => FLAGS_IMPLYING_PAYMENT_READ.includes(flag));
  return impliesPaymentRead && !flags.includes('payment.read') ? [...flags, 'payment.read'] : flags;
}

/**
 * Lists what a member may do.
 * @param {Member | undefined} member
 * @param {RolePermission[]} rolePermissions
 * @returns {Permission[]}
 */
export function getPermissions(member, rolePermissions) {
  if (!member?.active) return [];
  if (member.role === 'owner') return PERMISSIONS;
  return expandFlags(rolePermissions.find(({ role }) => role === member.role)?.flags ?? []);
}

/** Reports whether `permissions` show prices and customers' contact details. */
export function canSeePrices(permissions) {
  return PRICE_PERMISSIONS.some((permission) => permissions.includes(permission));
}

/** Reports whether `member` works at the venue. */
export function canAccessVenue(member, venueId) {
  return member?.role === 'owner' || Boolean(member?.venueIds.includes(venueId));
}
