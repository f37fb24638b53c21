import { useServices } from '../../lib/services/ServicesContext';
import { useAsyncAction } from '../form';

/**
 * @typedef {object} ServerCopy
 * @property {() => Promise<Uint8Array | null>} [readStoredBytes] Resolves to the server's copy, which
 *   is used instead of `html`, or to null.
 * @property {(uri: string) => void} [onRendered] Receives the file that was made from `html`.
 * @typedef {import('../../lib/documents/layout').PrintableDocument & ServerCopy} Pdf
 */

const PDF_MIME_TYPE = 'application/pdf';

/**
 * Shares and prints. WhatsApp is tried first, and the system share sheet opens when it cannot take the
 * content. No function rejects: a failure is shown in a snackbar.
 * @returns {{
 *   sharePdf: (pdf: Pdf, options?: { phone?: string, message?: string }) => Promise<void>,
 *   sendText: (phone: string | null, text: string) => Promise<void>,
 *   printPdf: (pdf: Pdf) => Promise<void>,
 *   isBusy: boolean,
 * }} Without `phone`, `sharePdf` opens the share sheet and `sendText` lets the user pick a chat.
 */
export function useSharing() {
  const { files, printing, sharing } = useServices();

  async function createFile({ html, fileName, readStoredBytes, onRendered }) {
    const bytes = await readStoredBytes?.();
    if (bytes) return files.writeBytes(fileName, bytes);
    const uri = await printing.createPdf({ html, fileName });
    onRendered?.(uri);
    return uri;
  }

  const share = useAsyncAction(async (pdf, { phone, message } = {}) => {
    const uri = await createFile(pdf);
    const isSent = phone && (await sharing.sendWhatsAppFile({ phone, uri, text: message }));
    if (!isSent) await sharing.shareFile({ uri, mimeType: PDF_MIME_TYPE, title: pdf.fileName });
  });

  const send = useAsyncAction(async (phone, text) => {
    const isSent = await sharing.sendWhatsAppText({ phone: phone ?? undefined, text });
    if (!isSent) await sharing.shareText(text);
  });

  const print = useAsyncAction(({ html }) => printing.print({ html }));

  return {
    sharePdf: share.run,
    sendText: send.run,
    printPdf: print.run,
    isBusy: share.isRunning || print.isRunning,
  };
}
