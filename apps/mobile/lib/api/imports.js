import { downloadFile, uploadFile } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ venueId: string, columns?: Schemas['ImportField'][], limit?: number }} Options */

/** Creates the spreadsheet import calls. */
export function createImportsApi(sendRequest) {
  const postFile = (url, bytes, { columns, ...params }) =>
    uploadFile(sendRequest, {
      method: 'post',
      url,
      params: { ...params, columns: columns?.join(',') },
      contentType: 'application/octet-stream',
      bytes,
    });
  return {
    downloadImportTemplate: () => downloadFile(sendRequest, { url: '/imports/template' }),
    /** @type {(bytes: Uint8Array, options: Options) => Promise<Schemas['ImportPreview']>} */
    previewImport: (bytes, options) => postFile('/imports/preview', bytes, options),
    /** @type {(bytes: Uint8Array, options: Options) => Promise<Schemas['ImportResult']>} */
    importBookings: (bytes, options) => postFile('/imports', bytes, options),
  };
}
