import { getCateringOrderId, getQuotationId, getSourceLineItemId } from './ids';

const SOURCE_ID = '6ba7b810-9dad-41d1-80b4-00c04fd430c8';

it.each([
  ['cateringOrder', getCateringOrderId, 'd42ebd79-a300-5409-8fb6-a2004c0c285f'],
  ['quotation', getQuotationId, 'd9402b0e-7eba-513b-8720-dd8296b92355'],
  ['lineItem', getSourceLineItemId, 'c17ae0a9-015f-525c-92e7-ffc3ef22f63e'],
])('derives the UUIDv5 of the name %s in the namespace of its source', (_, getId, expected) => {
  expect(getId(SOURCE_ID)).toBe(expected);
});
