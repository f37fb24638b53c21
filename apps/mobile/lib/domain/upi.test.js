import { buildUpiLink } from './upi';

test('encodes the name and note of a UPI link', () => {
  const request = {
    upiId: 'hall@bank',
    payeeName: 'R&R Hall',
    amountPaise: 68_000_00,
    note: 'HALL/26-27/0001',
  };
  expect(buildUpiLink(request)).toBe(
    'upi://pay?pa=hall@bank&pn=R%26R%20Hall&am=68000.00&cu=INR&tn=HALL%2F26-27%2F0001',
  );
});
