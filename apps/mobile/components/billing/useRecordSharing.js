import { useTranslation } from 'react-i18next';

import { useServices } from '../../lib/services/ServicesContext';
import { selectStatement } from '../../store/billing';
import { selectPdf, UPLOAD_PERMISSIONS } from '../../store/documents';
import { useActions, useAppStore, usePermissions, useRecords } from '../../store/hooks';
import { useSharing } from '../sharing/useSharing';
import { buildRecordMessage } from './messages';

/**
 * Shares an invoice, receipt or credit note with its customer. The server's copy is used while it is
 * accurate and can be fetched, and is uploaded if missing, so that every phone sends the same file.
 * @param {import('../../store/documents').DocumentEntity} entity
 * @param {object} record
 * @returns {{ sharePdf: () => Promise<void>, sendText: () => Promise<void>,
 *   printPdf: () => Promise<void>, isBusy: boolean }}
 */
export function useRecordSharing(entity, record) {
  const { t } = useTranslation();
  const records = useRecords();
  const { api } = useActions();
  const { can } = usePermissions();
  const { files } = useServices();
  const isOnline = useAppStore(({ sync }) => sync.isOnline);
  const sharing = useSharing();

  async function readStoredBytes() {
    try {
      return await api.documents.downloadDocument(record.id);
    } catch (error) {
      console.warn(`Download of ${entity} ${record.id} failed; rendering it locally`, error);
      return null;
    }
  }

  async function uploadFile(uri) {
    try {
      await api.documents.uploadDocument(record.id, await files.readBytes(uri));
    } catch (error) {
      console.warn(`Upload of ${entity} ${record.id} failed; retrying on the next share`, error);
    }
  }

  function getServerCopy({ isOriginal }) {
    if (!isOriginal || !isOnline) return {};
    if (record.hasPdf) return { readStoredBytes };
    return can(UPLOAD_PERMISSIONS[entity]) ? { onRendered: uploadFile } : {};
  }

  function buildEnvelope() {
    const statement = selectStatement(records, record.bookingId);
    return {
      phone: statement.bill.customer.phone,
      message: buildRecordMessage(t, statement, entity, record),
    };
  }

  function sharePdf() {
    const pdf = selectPdf(records, entity, record);
    return sharing.sharePdf({ ...pdf, ...getServerCopy(pdf) }, buildEnvelope());
  }

  function sendText() {
    const { phone, message } = buildEnvelope();
    return sharing.sendText(phone, message);
  }

  const printPdf = () => sharing.printPdf(selectPdf(records, entity, record));
  return { sharePdf, sendText, printPdf, isBusy: sharing.isBusy };
}
