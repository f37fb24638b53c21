import { z } from 'zod';

import {
  checkSlotOverlap,
  slotRatesShape,
  slotTimesShape,
  venueBasicsShape,
  venueGstShape,
} from '../../components/venues/venueSchemas';

const detailsSchema = z.object({
  ...venueBasicsShape,
  ...venueGstShape,
  sourceVenueId: z.string().nullable(),
});

function checkOverlaps(slots, context) {
  slots.forEach((slot, slotIndex) =>
    checkSlotOverlap(context, {
      slot,
      otherSlots: slots.slice(0, slotIndex),
      path: [slotIndex, 'start'],
    }),
  );
}

/** The schema of each step. The last one parses the whole venue. */
export const STEP_SCHEMAS = [
  detailsSchema,
  z.object({ slots: z.array(z.object(slotTimesShape)).superRefine(checkOverlaps) }),
  detailsSchema.extend({ slots: z.array(z.object({ ...slotTimesShape, ...slotRatesShape })) }),
];

/** Returns the two slots that most halls use, named in the user's language. */
export function buildStandardSlots(t) {
  return [
    { label: t('setup.morning'), start: '07:00', end: '15:00', baseRatePaise: null },
    { label: t('setup.evening'), start: '18:00', end: '01:00', baseRatePaise: null },
  ];
}
