import { applySuggestedLines, buildHallLine, combineSuggestedLines } from './suggestedLines';

const morning = { kind: 'hall', description: 'Hall rental, Morning', qty: 1, unitPaise: 75 };
const evening = { kind: 'hall', description: 'Hall rental, Evening', qty: 1, unitPaise: 100 };
const dinner = { kind: 'food', description: 'Dinner', qty: 300, unitPaise: 8 };

it('builds a hall line at the rate of the date', () => {
  const slot = { label: 'Evening', baseRatePaise: 100, muhuratRatePaise: 150 };
  const actual = buildHallLine(slot, { venue: {}, date: '2027-02-19', isMuhurat: true });
  expect(actual).toEqual({ ...evening, unitPaise: 150, gstRatePct: 18, hsnSac: '997212' });
});

it('leaves out the slot lines when the package includes the hall', () => {
  const packageHall = { ...evening, description: 'Hall for the day' };
  expect(combineSuggestedLines([evening], [packageHall])).toEqual([packageHall]);
});

describe('applySuggestedLines', () => {
  it('swaps the hall line when the slot changes', () => {
    expect(applySuggestedLines([evening, dinner], [evening], [morning])).toEqual([dinner, morning]);
  });

  it('reprices an untouched line when the rate changes', () => {
    const peak = { ...evening, unitPaise: 150 };
    expect(applySuggestedLines([evening], [evening], [peak])).toEqual([peak]);
  });

  it('keeps a price that the user typed', () => {
    const agreed = { ...evening, unitPaise: 90 };
    const peak = { ...evening, unitPaise: 150 };
    expect(applySuggestedLines([agreed], [evening], [peak])).toEqual([agreed]);
  });

  it('follows the guest count in a per-guest line', () => {
    const larger = { ...dinner, qty: 350 };
    expect(applySuggestedLines([dinner], [dinner], [larger])).toEqual([larger]);
  });

  it('does not restore a line that the user removed', () => {
    expect(applySuggestedLines([], [evening], [evening, morning])).toEqual([morning]);
  });

  it('adds no hall line beside a quoted hall price', () => {
    const quoted = { ...evening, description: 'Hall as quoted' };
    expect(applySuggestedLines([quoted], [], [evening])).toEqual([quoted]);
  });

  it("swaps a package's food beside an order's extra charge", () => {
    const extra = { ...dinner, description: 'Catering', sourceId: 'order' };
    const feast = { ...dinner, description: 'Feast' };
    expect(applySuggestedLines([dinner, extra], [dinner], [feast])).toEqual([extra, feast]);
  });

  it('adds no package food beside a catering order', () => {
    const ordered = { ...dinner, description: 'Catering', sourceId: 'order' };
    expect(applySuggestedLines([ordered], [], [dinner])).toEqual([ordered]);
  });
});
