import { useTranslation } from 'react-i18next';

import { NumberField } from '../../components/form';
import { SectionHeader } from '../../components/ui';
import { formatEventType } from '../../lib/domain/bookings';
import { countBilledPlates } from '../../lib/domain/catering';
import { groupDigits } from '../../lib/domain/money';
import { getImpliedPlateCounts, isBilledPerPlate } from '../../store/catering';
import { useRecords } from '../../store/hooks';

/** The plates served at each of `meals`, with the count that will be billed. */
export function PlateFields({ control, meals, values }) {
  const { t } = useTranslation();
  const records = useRecords();
  if (meals.length === 0) return null;

  function describeBilling({ booking, order = getImpliedPlateCounts(booking) }, actualPlates) {
    if (!isBilledPerPlate(records, booking)) return t('catering.notBilledPerPlate');
    const billed = groupDigits(countBilledPlates({ ...order, actualPlates }));
    if (!order.guaranteedPlates) return t('invoices.closing.billed', { billed });
    return t('invoices.closing.guaranteed', {
      billed,
      guaranteed: groupDigits(order.guaranteedPlates),
    });
  }

  return (
    <>
      <SectionHeader title={t('invoices.closing.plates')} />
      {meals.map(({ booking, order }, index) => (
        <NumberField
          key={booking.id}
          control={control}
          name={`meals.${index}.actualPlates`}
          label={t('invoices.closing.platesLabel', {
            event: formatEventType(t, booking.eventType),
          })}
          hint={describeBilling({ booking, order }, values[index].actualPlates)}
        />
      ))}
    </>
  );
}
