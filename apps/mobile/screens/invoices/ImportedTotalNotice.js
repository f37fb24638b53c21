import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Chip, ChipRow, Notice } from '../../components/ui';
import { canEditBill } from '../../lib/domain/balance';
import { formatRupees } from '../../lib/domain/money';
import { useActions, usePermissions } from '../../store/hooks';
import { buildOpeningItemChanges } from '../../store/invoices';

/** Explains why an imported total is not on the invoice, and offers to turn it into an item. */
export function ImportedTotalNotice({ bill }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { saveMutation } = useActions();
  const conversion = useAsyncAction(() => saveMutation(buildOpeningItemChanges(bill)));
  const amount = formatRupees(bill.booking.openingTotalPaise);
  return (
    <Notice
      icon="file-excel-outline"
      title={t('invoices.imported.title')}
      message={t('invoices.imported.message', { amount })}
    >
      {canEditBill(bill, can) && (
        <ChipRow>
          <Chip label={t('invoices.imported.convert')} onPress={conversion.run} />
        </ChipRow>
      )}
    </Notice>
  );
}
