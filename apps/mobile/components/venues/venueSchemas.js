import { z } from 'zod';

import { getGstinStateCode } from '../../lib/domain/gstin';
import { getFieldRules } from '../../lib/domain/limits';
import { findOverlappingSlot } from '../../lib/domain/slots';
import { i18n } from '../../lib/i18n';
import {
  allowBlank,
  amountSchema,
  buildIntegerSchema,
  gstinSchema,
  nameSchema,
} from '../../lib/i18n/validation';

export const VENUE_TYPES = getFieldRules('venue', 'type').enum;

export const venueBasicsShape = {
  name: nameSchema,
  type: z.enum(VENUE_TYPES),
  capacity: buildIntegerSchema(getFieldRules('venue', 'capacity')),
};

export const venueGstShape = {
  gstin: allowBlank(gstinSchema.refine(getGstinStateCode, 'common.validation.gstin')),
  stateCode: z.string(),
  chargesGst: z.boolean(),
};

export const slotTimesShape = { label: nameSchema, start: z.string(), end: z.string() };

export const slotRatesShape = {
  baseRatePaise: amountSchema,
  muhuratRatePaise: amountSchema.nullish(),
  weekendRatePaise: amountSchema.nullish(),
};

/**
 * Adds an issue to a zod refinement when `slot` shares any time with one of `otherSlots`.
 * @param {import('zod').RefinementCtx} context
 * @param {{ slot: object, otherSlots: object[], path: (string | number)[] }} check
 */
export function checkSlotOverlap(context, { slot, otherSlots, path }) {
  const overlappingSlot = findOverlappingSlot(slot, otherSlots);
  if (!overlappingSlot) return;
  const { label } = overlappingSlot;
  const message = label ? i18n.t('venues.slotOverlap', { label }) : i18n.t('errors.slot_overlap');
  context.addIssue({ code: 'custom', path, message });
}
