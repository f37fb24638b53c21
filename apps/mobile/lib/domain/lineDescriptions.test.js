import { i18n } from '../i18n';
import { formatLineDescription, parseLineDescription } from './lineDescriptions';

const t = i18n.getFixedT('hi');

beforeAll(() => i18n.loadLanguages('hi'));

it.each([
  ['Hall rental, शाम', 'हॉल का किराया, शाम'],
  ['Hall rental', 'हॉल का किराया'],
  ['Room 201', 'कमरा 201'],
  ['Catering', 'केटरिंग'],
  ['Decoration', 'सजावट'],
])('translates the generated description %s', (description, expected) => {
  expect(formatLineDescription(t, { description })).toBe(expected);
});

it.each(['Lawn and stage', 'Room service', 'decoration'])(
  'leaves the typed text %s unchanged',
  (description) => {
    expect(formatLineDescription(t, { description })).toBe(description);
  },
);

it('stores an unedited translation in English', () => {
  expect(parseLineDescription(t, 'सजावट', [undefined, 'Decoration'])).toBe('Decoration');
});

it('stores an edited translation as typed', () => {
  expect(parseLineDescription(t, 'फूलों की सजावट', ['Decoration'])).toBe('फूलों की सजावट');
});
