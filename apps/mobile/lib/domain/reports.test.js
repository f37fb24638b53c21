import { summarizeCollections, summarizeConversion, summarizeDuesByAge } from './reports';

describe('summarizeCollections', () => {
  const buildEntry = (overrides) => ({
    kind: 'payment',
    mode: 'cash',
    amountPaise: 1000,
    createdBy: 'asha',
    ...overrides,
  });

  it('counts deposits in, and refunds out of, the cash in hand', () => {
    const payments = [
      buildEntry(),
      buildEntry({ kind: 'deposit', amountPaise: 500 }),
      buildEntry({ kind: 'refund', amountPaise: 200 }),
    ];

    expect(summarizeCollections(payments).byMode).toEqual([
      { key: 'cash', amountPaise: 1300, count: 3 },
    ]);
  });

  it.each([
    ['a voided payment', { voidedAt: '2027-01-01T00:00:00Z' }],
    ['an imported advance', { isOpening: true }],
    ['an applied deposit', { kind: 'deposit_applied' }],
  ])('leaves out %s', (_, overrides) => {
    expect(summarizeCollections([buildEntry(overrides)]).netPaise).toBe(0);
  });

  it("separates each member's cash from their total", () => {
    const payments = [buildEntry(), buildEntry({ mode: 'upi', amountPaise: 4000 })];

    expect(summarizeCollections(payments).byMember).toEqual([
      { key: 'asha', amountPaise: 5000, cashPaise: 1000, count: 2 },
    ]);
  });

  it('attributes a payment that has not synced to the own member', () => {
    const actual = summarizeCollections([buildEntry({ createdBy: undefined })], 'ravi');

    expect(actual.byMember[0].key).toBe('ravi');
  });
});

describe('summarizeDuesByAge', () => {
  it.each([
    ['2027-04-01', 'notDue'],
    ['2027-03-31', 'upTo30'],
    ['2027-03-02', 'upTo30'],
    ['2027-03-01', 'upTo60'],
    ['2027-01-01', 'upTo90'],
    ['2026-12-31', 'over90'],
  ])('groups an amount due on %s as %s on 2027-04-01', (dueOn, expected) => {
    const groups = summarizeDuesByAge([{ dueOn, amountPaise: 100 }], '2027-04-01');

    expect(groups.find(({ amountPaise }) => amountPaise === 100).key).toBe(expected);
  });
});

describe('summarizeConversion', () => {
  it('counts won enquiries by source', () => {
    const enquiries = ['won', 'new'].map((stage) => ({ source: 'whatsapp', stage }));

    expect(summarizeConversion(enquiries).bySource).toEqual([
      { source: 'whatsapp', count: 2, wonCount: 1 },
    ]);
  });

  it('groups lost reasons regardless of letter case, commonest first', () => {
    const enquiries = ['No parking', 'Too far', 'too far'].map((lostReason) => ({
      source: 'phone',
      stage: 'lost',
      lostReason,
    }));

    expect(summarizeConversion(enquiries).lostReasons).toEqual([
      { reason: 'Too far', count: 2 },
      { reason: 'No parking', count: 1 },
    ]);
  });
});
