import xor from 'lodash/xor';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countBilledPlates } from '../../lib/domain/catering';
import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { joinFacts } from '../bookings/bookingText';
import { SwitchField, useField } from '../form';
import { formatItemPricing } from '../lineItems/lineItemText';
import { Notice, SwitchRow } from '../ui';

/**
 * The food that a package or the user already put on the bill, as saving the order will leave it. A
 * line whose quantity matches no plate count follows the plates only on request.
 */
export function IncludedFood({ control, includedLines, perPlateLines }) {
  const { t } = useTranslation();
  const billedPlates = countBilledPlates(useWatch({ control })) ?? 0;
  const { value: chosenIds, setValue } = useField({ control, name: 'addedPerPlateLineIds' });
  if (includedLines.length === 0) return null;

  function describeLine(line) {
    const isPerPlate = perPlateLines.includes(line) || chosenIds.includes(line.id);
    const qty = isPerPlate ? billedPlates : line.qty;
    return joinFacts([formatLineDescription(t, line), formatItemPricing(t, { ...line, qty })]);
  }

  return (
    <>
      <Notice
        tone="success"
        icon="check-circle-outline"
        title={t('catering.includedTitle')}
        message={includedLines.map(describeLine).join('\n')}
      />
      {includedLines
        .filter((line) => line.qty > 1 && !perPlateLines.includes(line))
        .map(({ id, description }) => (
          <SwitchRow
            key={id}
            label={t('catering.billPerPlate', { name: formatLineDescription(t, { description }) })}
            value={chosenIds.includes(id)}
            onChange={() => setValue(xor(chosenIds, [id]))}
          />
        ))}
      <SwitchField control={control} name="isCharged" label={t('catering.chargeExtra')} />
    </>
  );
}
