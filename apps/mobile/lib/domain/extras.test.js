import { listExtraPresets } from './extras';

it("leaves out a standard extra that one of the venue's own mentions", () => {
  const extraPresets = [{ description: 'Overtime, per hour', unitPaise: 5_000_00 }];

  const actual = listExtraPresets({ extraPresets }).map(({ description }) => description);

  expect(actual).toEqual(['Overtime, per hour', 'Generator', 'Damages']);
});
