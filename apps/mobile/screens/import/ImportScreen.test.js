import { screen } from '@testing-library/react-native';

import { buildHall } from '../../test/hall';
import { press, renderApp } from '../../test/renderApp';

const readyRow = { rowNumber: 2, status: 'ready', customerName: 'Patil family' };

async function renderImport({ size = 100, role, ...preview } = {}) {
  const context = await renderApp({ records: buildHall().records, route: 'Import', role });
  const { documentPicker, files } = context.services;
  documentPicker.pickDocument.mockResolvedValue({ uri: 'file:///a.csv', name: 'a.csv', size });
  files.readBytes.mockResolvedValue(new Uint8Array(1));
  context.server.setRoute('POST /imports/preview', () => ({
    status: 200,
    body: { columns: [], rows: [readyRow, readyRow], ...preview },
  }));
  return context;
}

test('refuses a file over 10 MB without reading it', async () => {
  const { services } = await renderImport({ size: 11 * 1024 * 1024 });

  await press('Choose file');

  expect(await screen.findByText(/^This file is too large/)).toBeTruthy();
  expect(services.files.readBytes).not.toHaveBeenCalled();
});

test('names the worksheet of an unreadable date, and shows how to write it', async () => {
  const problem = { code: 'ambiguous_value', field: 'date', value: '12-Feb' };
  await renderImport({ rows: [{ ...readyRow, sheetName: 'March', status: 'invalid', problem }] });

  await press('Choose file');

  expect(await screen.findByText('March · Row 2 · Patil family')).toBeTruthy();
  expect(screen.getByText('Write it like 12-Feb-2027')).toBeTruthy();
});

test('explains a name that was saved as question marks', async () => {
  const problem = { code: 'invalid_value', field: 'customerName', value: '????? ????' };
  await renderImport({ rows: [{ ...readyRow, status: 'invalid', problem }] });

  await press('Choose file');

  expect(await screen.findByText(/Save it as Excel/)).toBeTruthy();
});

test('continues an import that failed part of the way', async () => {
  const { server } = await renderImport();
  const responses = [
    { status: 200, body: { importedCount: 1, remainingCount: 1 } },
    { status: 503, body: { error: { code: 'unavailable', message: 'database is down' } } },
    { status: 200, body: { importedCount: 1, remainingCount: 0 } },
  ];
  server.setRoute('POST /imports', () => responses.shift());

  await press('Choose file');
  await press('Import 2 bookings');
  await press('Retry');

  expect(await screen.findByText('2 bookings imported')).toBeTruthy();
});

test('names the filled columns of a later worksheet that are not imported', async () => {
  const column = { heading: 'Jama', field: 'ignore', sample: '25000', sheetName: 'March' };
  await renderImport({ columns: [column] });

  await press('Choose file');

  expect(await screen.findByText('Not imported: Jama (March)')).toBeTruthy();
});

test('points a row with a missing value to the unused columns', async () => {
  const problem = { code: 'missing_value', field: 'phone' };
  await renderImport({
    columns: [{ heading: 'Xyz', field: 'ignore', sample: '9000000001', sheetName: 'March' }],
    rows: [{ ...readyRow, status: 'invalid', problem }],
  });

  await press('Choose file');

  expect(await screen.findByText(/^If the file has it, choose its column/)).toBeTruthy();
});

test('names the worksheets that have no header', async () => {
  await renderImport({ skippedSheetNames: ['April', 'May'] });

  await press('Choose file');

  expect(await screen.findByText('Worksheets left out: April, May')).toBeTruthy();
});

test('is not open to the front desk', async () => {
  await renderImport({ role: 'frontdesk' });

  expect(screen.getByText('This is not part of your role')).toBeTruthy();
});
