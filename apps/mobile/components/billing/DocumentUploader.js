import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../lib/services/ServicesContext';
import { selectMissingPdfs, selectPdf } from '../../store/documents';
import { useActions, useAppStore, useMember, usePermissions, useRecords } from '../../store/hooks';

function UploadQueue() {
  const records = useRecords();
  const member = useMember();
  const { can } = usePermissions();
  const { api, getNowMs } = useActions();
  const { files, printing } = useServices();
  const [attemptedIds, setAttemptedIds] = useState([]);
  const missingPdfs = selectMissingPdfs(records, { memberId: member?.id, can, nowMs: getNowMs() });
  const next = missingPdfs.find(({ record }) => !attemptedIds.includes(record.id));
  const nextId = next?.record.id;

  const uploadNext = useEffectEvent(async () => {
    const { entity, record } = next;
    try {
      const { html, fileName, isOriginal } = selectPdf(records, entity, record);
      if (!isOriginal) return;
      // Its own name keeps this file apart from one that the user is sharing at the same time.
      const uri = await printing.createPdf({ html, fileName: `upload-${fileName}` });
      await api.documents.uploadDocument(record.id, await files.readBytes(uri));
    } catch (error) {
      console.warn(
        `Upload of ${entity} ${record.id} failed; retrying on the next connection`,
        error,
      );
    } finally {
      setAttemptedIds((ids) => [...ids, record.id]);
    }
  });

  useEffect(() => {
    if (nextId) uploadNext();
  }, [nextId]);

  return null;
}

/** Stores new invoices, receipts and credit notes on the server, trying each once a connection. */
export function DocumentUploader() {
  const isActive = useAppStore(({ sync }) => sync.isReady && sync.isOnline);
  return isActive ? <UploadQueue /> : null;
}
