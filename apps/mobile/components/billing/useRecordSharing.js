import { useTranslation } from 'react-i18next';

import { selectStatement } from '../../store/billing';
import { selectPdf } from '../../store/documents';
import { useActions, useAppStore, useRecords } from '../../store/hooks';
import { useSharing } from '../sharing/useSharing';
import { buildRecordMessage } from './messages';

/**
 * Shares an invoice, receipt or credit note with its customer. The server's copy is used while it is
 * accurate and can be fetched, so that every phone sends the same file.
 * @param {import('../../store/documents').DocumentEntity} entity
 * @param {object} record
 * @returns {{ sharePdf: () => Promise<void>, sendText: () => Promise<void>,
 *   printPdf: () => Promise<void>, isBusy: boolean }}
 */
export function useRecordSharing(entity, record) {
  const { t } = useTranslation();
  const records = useRecords();
  const { api } = useActions();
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

  function buildEnvelope() {
    const statement = selectStatement(records, record.bookingId);
    return {
      phone: statement.bill.customer.phone,
      message: buildRecordMessage(t, statement, entity, record),
    };
  }

  function sharePdf() {
    const pdf = selectPdf(records, entity, record);
    const isStored = record.hasPdf && pdf.isOriginal && isOnline;
    return sharing.sharePdf(isStored ? { ...pdf, readStoredBytes } : pdf, buildEnvelope());
  }

  function sendText() {
    const { phone, message } = buildEnvelope();
    return sharing.sendText(phone, message);
  }

  const printPdf = () => sharing.printPdf(selectPdf(records, entity, record));
  return { sharePdf, sendText, printPdf, isBusy: sharing.isBusy };
}
