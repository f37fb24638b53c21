import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatRupees } from '../../lib/domain/money';
import { calculateGrandTotal, findDiscountForTotal } from '../../lib/domain/tax';
import { amountSchema, withMessage } from '../../lib/i18n/validation';
import { AmountField, FormSheet, useAppForm } from '../form';

/** Takes the total that was agreed, GST included, and passes the discount for it to `onApply`. */
export function AgreedTotalSheet({ supply, onApply, onClose }) {
  const { t } = useTranslation();
  const total = formatRupees(calculateGrandTotal({ ...supply, discountPaise: 0 }));
  const findDiscount = (totalPaise) =>
    totalPaise ? findDiscountForTotal(supply, totalPaise) : null;
  const form = useAppForm({
    schema: z.object({
      totalPaise: amountSchema.refine(
        (totalPaise) => findDiscount(totalPaise) !== null,
        withMessage('quotations.agreed.unreachable', { total }),
      ),
    }),
    defaultValues: { totalPaise: null },
  });
  const discountPaise = findDiscount(useWatch({ control: form.control, name: 'totalPaise' }));

  return (
    <FormSheet
      form={form}
      title={t('quotations.agreed.title')}
      submitLabel={t('quotations.agreed.apply')}
      onSave={({ totalPaise }) => onApply(findDiscount(totalPaise))}
      onClose={onClose}
    >
      <AmountField
        autoFocus
        control={form.control}
        name="totalPaise"
        label={t('quotations.agreed.label')}
        hint={
          discountPaise
            ? t('quotations.agreed.result', { discount: formatRupees(discountPaise) })
            : t('quotations.agreed.hint', { total })
        }
      />
    </FormSheet>
  );
}
