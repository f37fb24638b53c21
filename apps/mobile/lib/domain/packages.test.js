import { expandComponents } from './packages';

describe('expandComponents', () => {
  const component = { kind: 'food', description: 'Buffet', qty: 1, unitPaise: 100, gstRatePct: 5 };

  it('multiplies a per-guest quantity without a floating-point remainder', () => {
    const [actual] = expandComponents([{ ...component, qty: 1.1, perGuest: true }], { guests: 3 });

    expect(actual.qty).toBe(3.3);
  });

  it('keeps a fixed quantity and fills in the default SAC', () => {
    expect(expandComponents([component], { guests: 300 })).toEqual([
      { ...component, hsnSac: '996334' },
    ]);
  });
});
