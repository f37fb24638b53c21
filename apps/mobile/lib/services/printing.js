import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { getCacheFile } from './files';

const A4_POINTS = { width: 595, height: 842 };
// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
  /** Renders `html` to an A4 PDF named `fileName`, and resolves with its URI. */
  async createPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const namedFile = getCacheFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  /** Opens the print dialog for `{ html }`, or for the PDF at `{ uri }`. */
  async print(source) {
    try {
      await printAsync({ ...source, ...A4_POINTS });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
