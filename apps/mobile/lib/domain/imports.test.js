import { assignColumnField, listMissingFields } from './imports';

const listFields = (columns) => columns.map(({ field }) => field);

describe('assignColumnField', () => {
  it('moves a field from its previous column', () => {
    const columns = [{ field: 'total' }, { field: 'ignore' }];

    expect(listFields(assignColumnField(columns, 1, 'total'))).toEqual(['ignore', 'total']);
  });

  it('lets several columns hold advances', () => {
    const columns = [{ field: 'advance' }, { field: 'ignore' }];

    expect(listFields(assignColumnField(columns, 1, 'advance'))).toEqual(['advance', 'advance']);
  });

  it('leaves the field on the column of another worksheet', () => {
    const columns = [{ field: 'total' }, { field: 'ignore', sheetName: 'March' }];

    expect(listFields(assignColumnField(columns, 1, 'total'))).toEqual(['total', 'total']);
  });
});

describe('listMissingFields', () => {
  it('does not count a column that only a later worksheet has', () => {
    const columns = [
      { field: 'date' },
      { field: 'customerName' },
      { field: 'phone', sheetName: 'March' },
    ];

    expect(listMissingFields(columns)).toEqual(['phone']);
  });
});
