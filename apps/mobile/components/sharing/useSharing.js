import { useServices } from '../../lib/services/ServicesContext';
import { useAsyncAction } from '../form';

/**
 * @typedef {import('../../lib/documents/layout').PrintableDocument &
 *   { readStoredBytes?: () => Promise<Uint8Array | null> }} Pdf `readStoredBytes` resolves to the
 *   server's copy, which is used instead of `html`, or to null.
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

  async function createFile({ html, fileName, readStoredBytes }) {
    const bytes = await readStoredBytes?.();
    return bytes ? files.writeBytes(fileName, bytes) : printing.createPdf({ html, fileName });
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
