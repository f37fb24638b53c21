import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateInvoiceTotals } from '../../lib/domain/tax';
import { AmountField } from '../form';
import { TotalsSummary } from '../lineItems/TotalsSummary';
import { Button, Card } from '../ui';
import { AgreedTotalSheet } from './AgreedTotalSheet';

/** A quotation's discount, typed or worked out from an agreed figure, and its totals. */
export function QuotationTotals({ form, supply, venue }) {
  const { t } = useTranslation();
  const [isAgreeing, setIsAgreeing] = useState(false);
  const setDiscount = (discountPaise) =>
    form.setValue('discountPaise', discountPaise, { shouldDirty: true, shouldValidate: true });
  return (
    <Card>
      <AmountField
        optional
        control={form.control}
        name="discountPaise"
        label={t('bookings.form.discount')}
      />
      <TotalsSummary
        totals={calculateInvoiceTotals(supply)}
        stateCode={venue.stateCode}
        chargesGst={venue.chargesGst}
      />
      <Button
        compact
        variant="text"
        icon="handshake-outline"
        label={t('quotations.agreed.open')}
        onPress={() => setIsAgreeing(true)}
      />
      {isAgreeing && (
        <AgreedTotalSheet
          supply={supply}
          onApply={setDiscount}
          onClose={() => setIsAgreeing(false)}
        />
      )}
    </Card>
  );
}
