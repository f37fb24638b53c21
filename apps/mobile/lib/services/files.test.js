import { printAsync, printToFileAsync } from 'expo-print';

import { files } from './files';
import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const readByteList = async (uri) => [...(await files.readBytes(uri))];

test('replaces a file of the same name', async () => {
  await files.writeBytes('report.xlsx', Uint8Array.of(1, 2, 3));

  const uri = await files.writeBytes('report.xlsx', Uint8Array.of(4));

  expect(await readByteList(uri)).toEqual([4]);
});

test('keeps a name with slashes inside the cache directory', async () => {
  const uri = await files.writeBytes('../HALL/26-27/0042 #1.pdf', Uint8Array.of(1));

  expect(uri).toMatch(/\/cache\/\.\.-HALL-26-27-0042-1\.pdf$/);
});

test('shortens a long name and keeps its extension', async () => {
  const uri = await files.writeBytes(`${'a'.repeat(200)}.pdf`, Uint8Array.of(1));

  expect(uri).toMatch(/\/a{80}\.pdf$/);
});

test('gives a rendered PDF its name, over an earlier one', async () => {
  await files.writeBytes('Receipt.pdf', Uint8Array.of(1));
  printToFileAsync.mockResolvedValue({
    uri: await files.writeBytes('random.pdf', Uint8Array.of(2)),
  });

  const uri = await printing.createPdf({ html: '<p>Paid</p>', fileName: 'Receipt.pdf' });

  expect(uri).toMatch(/\/Receipt\.pdf$/);
  expect(await readByteList(uri)).toEqual([2]);
});

test("renders a PDF at 100% whatever the phone's font size", async () => {
  printToFileAsync.mockResolvedValue({
    uri: await files.writeBytes('random.pdf', Uint8Array.of(2)),
  });

  await printing.createPdf({ html: '<p>Paid</p>', fileName: 'Receipt.pdf' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('treats a closed print dialog as no failure', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('closed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(printing.print({ html: '<p>Paid</p>' })).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('no printer'));

  await expect(printing.print({ html: '<p>Paid</p>' })).rejects.toThrow('no printer');
});
