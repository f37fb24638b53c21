import { useTranslation } from 'react-i18next';

import { createDueClassifier } from '../../lib/domain/instalments';
import { formatRupees } from '../../lib/domain/money';
import { useToday } from '../../store/hooks';
import { ListCard, ListRow } from '../ui';
import { DUE_TONES, formatUrgency } from './dueText';

/** A booking's instalments, each with what is paid of it. */
export function InstalmentList({ schedule }) {
  const { t } = useTranslation();
  const today = useToday();
  const classifyDueDate = createDueClassifier(today);

  function describeInstalment({ dueOn, amountPaise, outstandingPaise }) {
    if (amountPaise === 0) return null;
    if (outstandingPaise === 0) return t('payments.paidInFull');
    const isPartlyPaid = outstandingPaise !== amountPaise;
    const remainder =
      isPartlyPaid && t('payments.instalments.left', { amount: formatRupees(outstandingPaise) });
    return [formatUrgency(t, dueOn, today), remainder].filter(Boolean).join(' · ');
  }

  return (
    <ListCard>
      {schedule.map((instalment, index) => (
        <ListRow
          key={index}
          date={instalment.dueOn}
          tone={
            instalment.outstandingPaise === 0
              ? 'success'
              : DUE_TONES[classifyDueDate(instalment.dueOn)]
          }
          title={t('payments.instalments.numbered', { number: index + 1 })}
          subtitle={describeInstalment(instalment)}
          value={formatRupees(instalment.amountPaise)}
        />
      ))}
    </ListCard>
  );
}
