import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { IconButton, ListRow } from '../ui';
import { useRecordSharing } from './useRecordSharing';

/** A credit note, with a button that shares it. */
export function CreditNoteRow({ creditNote }) {
  const { t } = useTranslation();
  const { sharePdf } = useRecordSharing('creditNote', creditNote);
  const { number, amountPaise, reason } = creditNote;
  return (
    <ListRow
      icon="file-undo-outline"
      tone="warning"
      title={t('invoices.creditNote.numbered', { number })}
      subtitle={`${formatRupees(amountPaise)} · ${reason}`}
      action={
        <IconButton
          icon="whatsapp"
          color="primary"
          label={t('invoices.creditNote.share', { number })}
          onPress={sharePdf}
        />
      }
    />
  );
}
