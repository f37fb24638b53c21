import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { getCacheFile } from './files';

const A4_PAGE = {
  width: 595,
  height: 842,
  // In points. iOS takes its margins from here, and Android from the page's CSS.
  margins: { top: 34, right: 34, bottom: 40, left: 34 },
  // Android would otherwise scale a document's text by the phone's font size.
  textZoom: 100,
};
// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
  /** Renders `html` to an A4 PDF named `fileName`, and resolves with its URI. */
  async createPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const namedFile = getCacheFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  /** Opens the print dialog for `html`. */
  async print({ html }) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
