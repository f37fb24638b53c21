import sortBy from 'lodash/sortBy';

import { getRoomSortKey, parseRoomNumbers } from './roomNumbers';

describe('parseRoomNumbers', () => {
  it.each([
    ['101-103', ['101', '102', '103']],
    ['101 – 102, 201', ['101', '102', '201']],
    ['101 102 201-202', ['101', '102', '201', '202']],
    ['A1, a1', ['A1']],
    ['1 to 3', ['1', '2', '3']],
    ['A1-A3', ['A1', 'A2', 'A3']],
    ['G-1-G-2', ['G-1', 'G-2']],
    ['08-10', ['08', '09', '10']],
    ['A-12, Bridal suite', ['A-12', 'Bridal suite']],
    ['101, 101-102,', ['101', '102']],
  ])('expands %s', (text, expected) => {
    expect(parseRoomNumbers(text)).toEqual({ numbers: expected });
  });

  it.each([
    [' , ', 'empty'],
    ['110-101', 'reversedRange'],
    ['1-999999999', 'tooMany'],
    ['1-150, 201-300', 'tooMany'],
    ['x'.repeat(21), 'tooLong'],
  ])('refuses %s as %s', (text, expected) => {
    expect(parseRoomNumbers(text).error).toBe(expected);
  });
});

describe('getRoomSortKey', () => {
  it('orders digits by value', () => {
    const rooms = ['A10', '10', 'A2', '9'].map((number) => ({ number }));

    const actual = sortBy(rooms, getRoomSortKey).map(({ number }) => number);

    expect(actual).toEqual(['9', '10', 'A2', 'A10']);
  });
});
