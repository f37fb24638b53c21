import { expect } from '@playwright/test';
import { LONG_NAME } from './longName';

export const LINE_ITEMS = [
  { description: 'Hall rental, Evening' },
  {
    kind: 'food',
    description: 'Dinner buffet',
    qty: 450,
    unitPaise: 850_00,
    gstRatePct: 5,
    hsnSac: '996334',
  },
  {
    kind: 'decoration',
    description: 'Stage and floral décor',
    unitPaise: 60_000_00,
    hsnSac: '998596',
  },
];

/** The overrides of `createBilledAccount` for a 60-character name and ₹12,34,56,789. */
export const LONGEST_BILL = {
  customer: { name: LONG_NAME },
  lineItems: [{ unitPaise: 123_456_789_00, gstRatePct: 0 }],
};

/** Waits for `text`, and captures the screen as `name`. */
export async function captureWhenVisible({ app, capture }, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await capture(name);
}
