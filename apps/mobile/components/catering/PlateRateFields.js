import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestPlateRate } from '../../lib/domain/catering';
import { formatRupees } from '../../lib/domain/money';
import { selectDishes } from '../../store/catering';
import { useRecords } from '../../store/hooks';
import { AmountField } from '../form';
import { Chip, ChipRow } from '../ui';

/**
 * What an order charges for each plate. A new order's rate follows its dishes until the user types
 * one.
 */
export function PlateRateFields({ form, isNewOrder }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { items, plates, vegPlates, isCharged, plateRatePaise } = useWatch({ control });
  const [followsDishes, setFollowsDishes] = useState(isNewOrder);
  const dishes = selectDishes(useRecords(), items);
  const suggestedPaise =
    (plates > 0 && suggestPlateRate(dishes, { plates, vegPlates: Math.min(vegPlates, plates) })) ||
    null;
  const rate = suggestedPaise && formatRupees(suggestedPaise);

  useEffect(() => {
    if (followsDishes) setValue('plateRatePaise', suggestedPaise, { shouldDirty: true });
  }, [followsDishes, suggestedPaise, setValue]);

  return (
    <>
      {isCharged && (
        <AmountField
          control={control}
          name="plateRatePaise"
          label={t('catering.plateRate')}
          hint={rate ? t('catering.suggestedRate', { rate }) : t('catering.rateHint')}
          onValueChange={() => setFollowsDishes(false)}
        />
      )}
      {isCharged && rate && suggestedPaise !== plateRatePaise && (
        <ChipRow>
          <Chip label={t('catering.useRate', { rate })} onPress={() => setFollowsDishes(true)} />
        </ChipRow>
      )}
    </>
  );
}
