import {
  calculateKitchenQuantities,
  countBilledPlates,
  countPortions,
  groupByCourse,
  suggestPlateRate,
} from './catering';

const order = { plates: 450, vegPlates: 380 };

function buildDish({ qty = 1, ...overrides } = {}) {
  const defaults = { name: 'Dal', category: 'Main course', veg: true, pricePerPlatePaise: 10000 };
  return { qty, menuItem: { ...defaults, ...overrides } };
}

describe('countPortions', () => {
  it('serves a veg dish on every plate', () => {
    expect(countPortions(buildDish({ qty: 2 }), order)).toBe(900);
  });

  it('serves a non-veg dish on the non-veg plates', () => {
    expect(countPortions(buildDish({ veg: false }), order)).toBe(70);
  });

  it('adds no portion for a floating-point remainder', () => {
    expect(countPortions(buildDish({ qty: 1.1 }), { plates: 100, vegPlates: 100 })).toBe(110);
  });
});

describe('groupByCourse', () => {
  it('orders standard courses by serving order, then other categories', () => {
    const dishes = ['Chaat', 'Desserts', 'Starters'].map((category) => buildDish({ category }));

    const actual = groupByCourse(dishes).map(({ category }) => category);

    expect(actual).toEqual(['Starters', 'Desserts', 'Chaat']);
  });
});

describe('calculateKitchenQuantities', () => {
  it('adds up one dish over the orders of a day', () => {
    const actual = calculateKitchenQuantities([
      { order, dishes: [buildDish({ id: 'hall' })] },
      { order: { plates: 100, vegPlates: 100 }, dishes: [buildDish({ id: 'lawn' })] },
    ]);

    expect(actual).toMatchObject({
      plates: 550,
      vegPlates: 480,
      nonVegPlates: 70,
      courses: [{ dishes: [{ portions: 550 }] }],
    });
  });

  it('cooks for the expected count, whatever is guaranteed', () => {
    const meal = { order: { ...order, guaranteedPlates: 400 }, dishes: [buildDish()] };

    expect(calculateKitchenQuantities([meal]).courses[0].dishes[0].portions).toBe(450);
  });
});

describe('suggestPlateRate', () => {
  it('spreads non-veg dishes over all plates', () => {
    const dishes = [buildDish(), buildDish({ veg: false, pricePerPlatePaise: 20000 })];

    expect(suggestPlateRate(dishes, { plates: 100, vegPlates: 75 })).toBe(15000);
  });
});

describe('countBilledPlates', () => {
  it.each([
    [150, 130, 150],
    [300, 340, 340],
    [300, null, 300],
    [null, 280, 280],
    [null, null, 320],
  ])('bills %s guaranteed and %s actual as %s', (guaranteedPlates, actualPlates, expected) => {
    expect(countBilledPlates({ plates: 320, guaranteedPlates, actualPlates })).toBe(expected);
  });
});
