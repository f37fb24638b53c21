import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { useRecords, useToday } from '../../store/hooks';
import { selectDuesReport } from '../../store/reports';
import { Button, EmptyState, KeyValueRow } from '../ui';
import { BarList, ReportHeadline } from './ReportParts';

const AGE_TONES = { notDue: 'primary', upTo30: 'warning' };

/** Today's dues by how late they are. */
export function DuesReport({ scope }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const groups = selectDuesReport(useRecords(), scope, useToday());
  const totalPaise = sumBy(groups, 'amountPaise');
  if (totalPaise === 0) {
    return <EmptyState compact icon="check-circle-outline" title={t('reports.dues.empty')} />;
  }

  const overduePaise = sumBy(groups, ({ key, amountPaise }) =>
    key === 'notDue' ? 0 : amountPaise,
  );
  const rows = groups.map(({ key, amountPaise }) => ({
    label: t(`reports.dues.ages.${key}`),
    value: formatRupees(amountPaise),
    progress: amountPaise / totalPaise,
    tone: AGE_TONES[key] ?? 'danger',
  }));
  return (
    <>
      <ReportHeadline label={t('reports.dues.total')} value={formatRupees(totalPaise)}>
        {overduePaise > 0 && (
          <KeyValueRow
            label={t('reports.dues.overdue')}
            value={formatRupees(overduePaise)}
            color="danger"
          />
        )}
      </ReportHeadline>
      <BarList title={t('reports.dues.byAge')} rows={rows} />
      <Button
        variant="secondary"
        label={t('reports.dues.open')}
        onPress={() => navigate('Payments', { list: 'dues' })}
      />
    </>
  );
}
