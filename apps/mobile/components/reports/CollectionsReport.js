import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { formatPhone } from '../../lib/domain/phone';
import { useMember, useRecords } from '../../store/hooks';
import { selectCollectionsReport } from '../../store/reports';
import { joinFacts } from '../bookings/bookingText';
import { EmptyState, KeyValueRow } from '../ui';
import { BarList, ReportHeadline } from './ReportParts';

/** The money taken by mode and by staff member. For one day it is the cash count. */
export function CollectionsReport({ scope }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { netPaise, byKind, byMode, byMember } = selectCollectionsReport(
    records,
    scope,
    useMember()?.id,
  );
  if (byKind.length === 0) {
    return (
      <EmptyState
        compact
        icon="cash-multiple"
        title={t('reports.collections.empty')}
        message={t('reports.emptyMessage')}
      />
    );
  }

  const inflowPaise = sumBy(byKind, ({ amountPaise }) => Math.max(amountPaise, 0));
  const buildRow = (label, { amountPaise, count, cashPaise }) => ({
    label,
    value: formatRupees(amountPaise),
    progress: inflowPaise && amountPaise / inflowPaise,
    caption: joinFacts([
      t('reports.collections.entryCount', { count }),
      cashPaise && t('reports.collections.cash', { amount: formatRupees(cashPaise) }),
    ]),
  });

  function getMemberName(memberId) {
    const member = records.get('member', memberId);
    if (!member) return t('reports.collections.unknownMember');
    const contact = member.phone ? formatPhone(member.phone) : member.email;
    return member.name || contact || t(`team.roles.${member.role}`);
  }

  return (
    <>
      <ReportHeadline label={t('reports.collections.net')} value={formatRupees(netPaise)}>
        {byKind.length > 1 &&
          byKind.map(({ key, amountPaise }) => (
            <KeyValueRow
              key={key}
              label={t(`reports.collections.kinds.${key}`)}
              value={formatRupees(amountPaise)}
            />
          ))}
      </ReportHeadline>
      <BarList
        title={t('reports.collections.byMode')}
        rows={byMode.map((group) => buildRow(t(`payments.modes.${group.key}`), group))}
      />
      <BarList
        title={t('reports.collections.byMember')}
        rows={byMember.map((group) => buildRow(getMemberName(group.key), group))}
      />
    </>
  );
}
