import { useTranslation } from 'react-i18next';

import { formatEventType } from '../../lib/domain/bookings';
import { canEditCatering } from '../../lib/domain/catering';
import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { formatRupees } from '../../lib/domain/money';
import { calculateGrossPaise } from '../../lib/domain/tax';
import { selectBill } from '../../store/billing';
import {
  buildAcknowledgementChanges,
  buildFoodLineRemoval,
  selectDuplicateFoodLines,
} from '../../store/catering';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { useAsyncAction } from '../form';
import { Chip, ChipRow, Notice, Text, useConfirm } from '../ui';

/** Warns, until the invoice is issued, of each function of a wedding that has two charges for one meal. */
export function DuplicateFoodNotice({ bookingId }) {
  const bill = selectBill(useRecords(), bookingId);
  if (!bill || bill.invoice) return null;
  return bill.functions.map((booking) => (
    <FunctionNotice key={booking.id} booking={booking} isNamed={bill.functions.length > 1} />
  ));
}

function FunctionNotice({ booking, isNamed }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const records = useRecords();
  const { can } = usePermissions();
  const { saveMutation } = useActions();
  const lines = selectDuplicateFoodLines(records, booking);
  const getRemovalLabel = (line) =>
    t('catering.duplicate.remove', { name: formatLineDescription(t, line) });

  const { run: keepLines } = useAsyncAction(() =>
    saveMutation(buildAcknowledgementChanges(records, booking)),
  );
  const { run: removeLine } = useAsyncAction(async (line) => {
    const isConfirmed = await confirm({
      title: getRemovalLabel(line),
      message: t('catering.deleteMessage'),
      confirmLabel: t('items.remove'),
      destructive: true,
    });
    if (isConfirmed) await saveMutation(buildFoodLineRemoval(records, booking, line));
  });
  if (lines.length === 0) return null;

  const message = [
    isNamed && formatEventType(t, booking.eventType),
    ...lines.map(
      (line) => `${formatLineDescription(t, line)} · ${formatRupees(calculateGrossPaise(line))}`,
    ),
  ];
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('catering.duplicate.title')}
      message={message.filter(Boolean).join('\n')}
    >
      {canEditCatering(booking, can) ? (
        <ChipRow>
          {lines.map((line) => (
            <Chip key={line.id} label={getRemovalLabel(line)} onPress={() => removeLine(line)} />
          ))}
          <Chip label={t('catering.duplicate.keep')} onPress={keepLines} />
        </ChipRow>
      ) : (
        <Text color="warning">{t('catering.duplicate.askManager')}</Text>
      )}
    </Notice>
  );
}
