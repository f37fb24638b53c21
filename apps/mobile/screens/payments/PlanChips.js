import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/ui';
import { STANDARD_PLANS } from '../../lib/domain/instalments';

const formatPlan = (plan) => plan.map(({ percent }) => `${percent}%`).join(' · ');

/** Shortcuts that fill a form with one payment, the venue's plan or a standard plan. */
export function PlanChips({ venuePlan = [], onSelect }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {uniqBy([[], venuePlan, ...STANDARD_PLANS], formatPlan).map((plan) => (
        <Chip
          key={formatPlan(plan)}
          label={formatPlan(plan) || t('payments.instalments.single')}
          onPress={() => onSelect(plan)}
        />
      ))}
    </ChipRow>
  );
}
