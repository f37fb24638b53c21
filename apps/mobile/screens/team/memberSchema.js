import { z } from 'zod';

import { emailSchema, nameSchema, phoneSchema } from '../../lib/i18n/validation';
import { findDuplicateMember, STAFF_ROLES } from '../../store/team';

const CONTACT_SCHEMAS = { phone: phoneSchema, email: emailSchema };

/**
 * Builds the schema of the fields that can be changed for a member.
 * @param {object} options
 * @param {object} options.records Used to refuse a contact that the team already has.
 * @param {object} [options.member] Absent for a new invitation.
 * @param {'phone' | 'email'} options.channel The contact field in use.
 * @returns {import('zod').ZodType}
 */
export function buildMemberSchema({ records, member, channel }) {
  if (member?.role === 'owner') return z.object({ name: nameSchema });
  const schema = z.object({
    name: nameSchema,
    role: z.enum(STAFF_ROLES),
    venueIds: z.array(z.string()).min(1),
  });
  if (member?.userId) return schema;
  const contactSchema = CONTACT_SCHEMAS[channel].refine(
    (contact) => !findDuplicateMember(records, { id: member?.id, [channel]: contact }),
    'team.duplicate',
  );
  return schema
    .extend({ [channel]: contactSchema })
    .transform((values) => ({ phone: null, email: null, ...values }));
}
