import { formatPhone } from '../../lib/domain/phone';

/** Returns the mobile number or e-mail address with which a member signs in. */
export function formatMemberContact({ phone, email }) {
  return phone ? formatPhone(phone) : (email ?? '');
}

/** Returns a member's name, or their contact when they have none. */
export function formatMemberName(member) {
  return member.name || formatMemberContact(member);
}
