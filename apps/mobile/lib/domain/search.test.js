import { isCustomerMatch, parseSearchQuery } from './search';

describe('isCustomerMatch', () => {
  const customer = { name: 'Suresh Patil', phone: '9000012345' };

  it.each(['pat', 'PATIL sur', '1234', '+91 90000-12345', '090000 12345', '+91 9000'])(
    'matches %s',
    (input) => {
      expect(isCustomerMatch(customer, parseSearchQuery(input))).toBe(true);
    },
  );

  it.each(['patil ramesh', '777', '.*'])('does not match %s', (input) => {
    expect(isCustomerMatch(customer, parseSearchQuery(input))).toBe(false);
  });

  it('matches a name in Devanagari', () => {
    expect(isCustomerMatch({ name: 'सुरेश पाटील' }, parseSearchQuery('पाटी'))).toBe(true);
  });

  it('does not match digits when the phone number is hidden', () => {
    expect(isCustomerMatch({ name: 'Suresh Patil' }, parseSearchQuery('9000'))).toBe(false);
  });
});
