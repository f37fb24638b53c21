import { formatPhone, parsePhone } from './phone';

it.each(['9000000001', '+91 90000-00001', '090000 00001', '0091 90000 00001'])(
  'parses %s',
  (text) => {
    expect(parsePhone(text)).toBe('9000000001');
  },
);

it('keeps a leading 91 that is part of the 10 digits', () => {
  expect(parsePhone('9190000001')).toBe('9190000001');
});

it.each(['', '90000', '+44 20 7946 0958', '90000000012'])('rejects "%s"', (text) => {
  expect(parsePhone(text)).toBeNull();
});

it('formats a number in two groups', () => {
  expect(formatPhone('9000000001')).toBe('90000 00001');
});
