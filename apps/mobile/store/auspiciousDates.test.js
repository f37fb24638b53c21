import { randomUUID } from 'node:crypto';

import { applyChanges, buildRecords, buildVenue } from '../test/factories';
import {
  buildAuspiciousToggleChanges,
  selectIsMuhurat,
  selectMonthAuspiciousDates,
} from './auspiciousDates';

const findFirstMuhurat = (records) =>
  selectMonthAuspiciousDates(records, [buildVenue()], '2027-02').find(
    ({ kind }) => kind === 'muhurtam',
  );

const toggleFirstMuhurat = (records) =>
  applyChanges(
    records,
    buildAuspiciousToggleChanges(records, findFirstMuhurat(records), randomUUID),
  );

it('stops treating a hidden date as a muhurat', () => {
  const { date } = findFirstMuhurat(buildRecords());

  expect(selectIsMuhurat(toggleFirstMuhurat(buildRecords()), date)).toBe(false);
});

it('keeps a hidden date in the month list, with its translation key', () => {
  const { date, key } = findFirstMuhurat(buildRecords());

  const actual = findFirstMuhurat(toggleFirstMuhurat(buildRecords()));

  expect(actual).toMatchObject({ date, key, isHidden: true });
});

it('shows a hidden date again', () => {
  const { date } = findFirstMuhurat(buildRecords());

  expect(selectIsMuhurat(toggleFirstMuhurat(toggleFirstMuhurat(buildRecords())), date)).toBe(true);
});
