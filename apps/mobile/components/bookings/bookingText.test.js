import { joinFacts } from './bookingText';

it('leaves no line break opportunity inside a time range', () => {
  expect(joinFacts(['Garden Lawn', '6 pm – 1 am'])).toBe(
    'Garden Lawn\u00a0· 6\u00a0pm\u00a0–\u2060\u00a01\u00a0am',
  );
});
