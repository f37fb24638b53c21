import { z } from 'zod';

import { customerSchema } from '../../components/customers/customerSchema';
import { buildCustomerValues } from '../../lib/domain/customers';
import { addDays } from '../../lib/domain/dates';
import { ENQUIRY_SOURCES } from '../../lib/domain/enquiries';
import { getFieldRules, MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { amountSchema, noteSchema } from '../../lib/i18n/validation';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { buildCustomerChanges } from '../../store/customers';

export const enquirySchema = z.object({
  customer: customerSchema,
  venueId: z.string(),
  source: z.enum(ENQUIRY_SOURCES),
  eventDate: z.string().nullable(),
  eventType: z.string().trim().max(MAX_NAME_LENGTH),
  guests: z.number().int().min(1).max(getFieldRules('enquiry', 'guests').maximum).nullable(),
  budgetPaise: amountSchema.nullable(),
  followUpOn: z.string().nullable(),
  note: noteSchema,
});

/** Returns the form's starting values. A new enquiry is a phone call to follow up tomorrow. */
export function buildEnquiryValues(records, { enquiry, customerId, venueId, date, today }) {
  const source = enquiry ?? {
    customerId,
    venueId,
    source: 'phone',
    eventDate: date,
    followUpOn: addDays(today, 1),
  };
  return {
    customer: buildCustomerValues(records.get('customer', source.customerId)),
    venueId: source.venueId,
    source: source.source,
    eventDate: source.eventDate ?? null,
    eventType: source.eventType ?? '',
    guests: source.guests ?? null,
    budgetPaise: source.budgetPaise ?? null,
    followUpOn: source.followUpOn ?? null,
    note: source.note ?? '',
  };
}

/** Builds the changes that save the form: a new customer, if any, and the enquiry. */
export function buildEnquiryChanges(
  records,
  { enquiry, values: { customer, ...values }, createId },
) {
  const venue = records.get('venue', values.venueId);
  const { customerId, changes } = buildCustomerChanges(customer, { venue, createId });
  const fields = { ...values, customerId };
  return [
    ...changes,
    enquiry ? buildUpdate('enquiry', enquiry, fields) : buildCreate('enquiry', createId(), fields),
  ];
}
