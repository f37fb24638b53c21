import { formatAmountInWords } from './amountInWords';

test.each([
  [0, 'Rupees Zero Only'],
  [118_000_00, 'Rupees One Lakh Eighteen Thousand Only'],
  [2_387_919_00, 'Rupees Twenty Three Lakh Eighty Seven Thousand Nine Hundred Nineteen Only'],
  [1_000_000_000_00, 'Rupees One Hundred Crore Only'],
  [20_50, 'Rupees Twenty and Fifty Paise Only'],
])('spells %i paise', (paise, expected) => {
  expect(formatAmountInWords(paise)).toBe(expected);
});
