import { useState } from 'react';

import { useAsyncAction } from '../../components/form';
import { WORKBOOK_MIME_TYPE } from '../../components/sharing/useWorkbookSharing';
import { AppError } from '../../lib/api/errors';
import { getImportBatchSize, MAX_IMPORT_BYTES } from '../../lib/domain/imports';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions } from '../../store/hooks';

// Android reports a .csv file under any of the last four types, depending on the app that saved it.
const MIME_TYPES = [
  WORKBOOK_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

const countSkippedRows = (rows) =>
  rows.filter(({ status }) => status === 'invalid' || status === 'clashing').length;

/**
 * Runs an import into `venueId`: pick a file, preview it, then import it in batches.
 * @param {string} venueId
 * @returns {object} The state and its actions. `draft` is the previewed file, `progress` is set from
 *   the first batch on, and `error` is the last step's failure. No action rejects.
 */
export function useBookingImport(venueId) {
  const { documentPicker, files, haptics } = useServices();
  const { api, syncNow, refresh } = useActions();
  const [draft, setDraft] = useState(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  const { run: runStep, isRunning } = useAsyncAction(async (step) => {
    setError(null);
    await step().catch(setError);
  });

  async function loadPreview(file, fields) {
    // Bookings that are still on this phone must be on the server to show up as clashes.
    await syncNow();
    const preview = await api.imports.previewImport(file.bytes, { venueId, columns: fields });
    setDraft({ file, fields, ...preview });
  }

  async function pickFile() {
    const picked = await documentPicker.pickDocument(MIME_TYPES);
    if (!picked) return;
    if (picked.size > MAX_IMPORT_BYTES) {
      throw new AppError(
        'file_too_large',
        `size (${picked.size}) exceeds ${MAX_IMPORT_BYTES} bytes`,
      );
    }
    await loadPreview({ name: picked.name, bytes: await files.readBytes(picked.uri) });
  }

  // A lost response hides imported rows, and a new booking can take a row's slot after the preview.
  async function recountRows() {
    const options = { venueId, columns: draft.fields };
    const { rows } = await api.imports.previewImport(draft.file.bytes, options);
    const isImported = ({ status }, index) =>
      status === 'duplicate' && draft.rows[index].status === 'ready';
    return { importedCount: rows.filter(isImported).length, skippedCount: countSkippedRows(rows) };
  }

  async function importRows() {
    const totalCount = draft.rows.filter(({ status }) => status === 'ready').length;
    const options = { venueId, columns: draft.fields, limit: getImportBatchSize(totalCount) };
    let importedCount = progress?.importedCount ?? 0;
    let remainingCount;
    setProgress({ importedCount, totalCount });
    do {
      const result = await api.imports.importBookings(draft.file.bytes, options);
      importedCount += result.importedCount;
      remainingCount = result.remainingCount;
      setProgress({ importedCount, totalCount });
    } while (remainingCount > 0);
    const counts =
      importedCount === totalCount
        ? { importedCount, skippedCount: countSkippedRows(draft.rows) }
        : await recountRows();
    await refresh();
    setProgress({ ...counts, totalCount, isDone: true });
    haptics.notifySuccess();
  }

  return {
    draft,
    progress,
    error,
    isRunning,
    pickFile: () => runStep(pickFile),
    setFields: (fields) => runStep(() => loadPreview(draft.file, fields)),
    importRows: () => runStep(importRows),
  };
}
