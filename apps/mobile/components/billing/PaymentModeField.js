import { useTranslation } from 'react-i18next';

import { formatModeLabel, PAYMENT_MODES } from '../../lib/domain/payments';
import { ChipsField } from '../form';

/** The form field `mode`: cash, UPI and the other ways to pay. */
export function PaymentModeField({ control, kind }) {
  const { t } = useTranslation();
  const options = PAYMENT_MODES.map((mode) => ({
    value: mode,
    label: t(`payments.modes.${mode}`),
  }));
  return (
    <ChipsField control={control} name="mode" label={formatModeLabel(t, kind)} options={options} />
  );
}
