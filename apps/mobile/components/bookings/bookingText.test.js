import { i18n } from '../../lib/i18n';
import { formatLineDescription, joinFacts } from './bookingText';

beforeAll(() => i18n.loadLanguages('hi'));

it('leaves no line break opportunity inside a time range', () => {
  expect(joinFacts(['Garden Lawn', '6 pm – 1 am'])).toBe(
    'Garden Lawn\u00a0· 6\u00a0pm\u00a0–\u2060\u00a01\u00a0am',
  );
});

it('translates the hall line of a slot', () => {
  const line = { kind: 'hall', description: 'Hall rental, शाम' };

  expect(formatLineDescription(i18n.getFixedT('hi'), line)).toBe('हॉल का किराया, शाम');
});

it('leaves a typed description unchanged', () => {
  const line = { kind: 'hall', description: 'Lawn and stage' };

  expect(formatLineDescription(i18n.getFixedT('hi'), line)).toBe('Lawn and stage');
});
