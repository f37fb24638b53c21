import { downloadFile, uploadFile } from './client';

/** Creates the calls for the stored PDF of an invoice, payment or credit note. */
export function createDocumentsApi(sendRequest) {
  return {
    /** @type {(id: string, bytes: Uint8Array) => Promise<void>} */
    uploadDocument: (id, bytes) =>
      uploadFile(sendRequest, {
        method: 'put',
        url: `/documents/${id}`,
        contentType: 'application/pdf',
        bytes,
      }),
    downloadDocument: (id) => downloadFile(sendRequest, { url: `/documents/${id}` }),
  };
}
