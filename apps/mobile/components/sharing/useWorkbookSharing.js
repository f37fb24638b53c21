import { useServices } from '../../lib/services/ServicesContext';
import { useActions } from '../../store/hooks';
import { useAsyncAction } from '../form';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Downloads a workbook and opens the share sheet. Waiting changes sync first, so that it has them.
 * @param {string} fileName
 * @param {(api: object) => Promise<Uint8Array>} downloadWorkbook
 * @returns {{ run: () => Promise<void>, isRunning: boolean }} A failure is shown in a snackbar.
 */
export function useWorkbookSharing(fileName, downloadWorkbook) {
  const { files, sharing } = useServices();
  const { api, syncNow } = useActions();
  return useAsyncAction(async () => {
    await syncNow();
    const uri = await files.writeBytes(fileName, await downloadWorkbook(api));
    await sharing.shareFile({ uri, mimeType: WORKBOOK_MIME_TYPE, title: fileName });
  });
}
