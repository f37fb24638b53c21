import { downloadFile } from './client';

/** Creates the calls that return a workbook's bytes. */
export function createExportsApi(sendRequest) {
  return {
    exportGstr1: ({ gstin, month }) =>
      downloadFile(sendRequest, { url: '/exports/gstr1', params: { gstin, month } }),
    exportAccount: () => downloadFile(sendRequest, { url: '/exports/account' }),
  };
}
