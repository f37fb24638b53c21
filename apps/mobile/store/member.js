import sortBy from 'lodash/sortBy';
import { canAccessVenue, getPermissions } from '../lib/domain/permissions';

/** Returns the signed-in user's member record, or undefined before the first sync. */
export function selectMember({ records, session }) {
  return records.listBy('member', 'userId', session?.userId).find(({ active }) => active);
}

/** Lists the signed-in member's permissions. */
export function selectPermissions(state) {
  return getPermissions(selectMember(state), state.records.list('rolePermission'));
}

/** Lists by name the venues, not archived, at which `member` works. */
export function listPermittedVenues(venues, member) {
  const permittedVenues = venues.filter(
    ({ id, archived }) => !archived && canAccessVenue(member, id),
  );
  return sortBy(permittedVenues, ({ name }) => name.toLowerCase());
}
