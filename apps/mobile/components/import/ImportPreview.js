import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_ROW_STATUSES, REQUIRED_IMPORT_FIELDS } from '../../lib/domain/imports';
import { ChipGroup, EmptyState, List, ListCard, ListRow, Text } from '../ui';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportRow } from './ImportRow';

const STATUS_TONES = {
  ready: 'success',
  duplicate: 'neutral',
  clashing: 'danger',
  invalid: 'danger',
};

/** A file's columns and its rows by status, problems first. `notice` goes above them. */
export function ImportPreview({ draft: { file, columns, rows }, notice, onPickFile, onSetFields }) {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState(null);
  const [isMapping, setIsMapping] = useState(false);
  const rowsByStatus = useMemo(() => groupBy(rows, 'status'), [rows]);
  const statuses = IMPORT_ROW_STATUSES.filter((candidate) => rowsByStatus[candidate]);
  const status = statuses.includes(chosenStatus) ? chosenStatus : statuses[0];
  const usedFields = columns.map(({ field }) => field).filter((field) => field !== 'ignore');
  const missingNames = REQUIRED_IMPORT_FIELDS.filter((field) => !usedFields.includes(field)).map(
    (field) => t(`import.fields.${field}`),
  );
  const unusedHeadings = columns
    .filter(({ field, heading }) => field === 'ignore' && heading)
    .map(({ heading }) => heading);

  const header = (
    <>
      {notice}
      <ListCard>
        <ListRow
          icon="file-excel-outline"
          tone="success"
          title={file.name}
          subtitle={t('import.otherFile')}
          onPress={onPickFile}
        />
        <ListRow
          icon="table-column"
          tone={missingNames.length > 0 ? 'danger' : 'primary'}
          title={t('import.columns.title')}
          subtitle={
            missingNames.length > 0
              ? t('import.columns.missing', { fields: missingNames.join(', ') })
              : t('import.columns.summary', { matched: usedFields.length, total: columns.length })
          }
          onPress={() => setIsMapping(true)}
        >
          {unusedHeadings.length > 0 && (
            <Text variant="caption" numberOfLines={3}>
              {t('import.columns.unused', { headings: unusedHeadings.join(', ') })}
            </Text>
          )}
        </ListRow>
      </ListCard>
      <ChipGroup
        value={status}
        onChange={setChosenStatus}
        options={statuses.map((value) => ({
          value,
          label: `${t(`import.statuses.${value}`)} ${rowsByStatus[value].length}`,
          tone: STATUS_TONES[value],
        }))}
      />
      {status && <Text variant="caption">{t(`import.statusHints.${status}`)}</Text>}
    </>
  );

  return (
    <>
      <List
        grouped
        header={header}
        data={rowsByStatus[status] ?? []}
        // Row numbers repeat across the worksheets of a workbook.
        keyExtractor={(_, index) => `${status}${index}`}
        renderItem={({ item }) => <ImportRow row={item} />}
        empty={<EmptyState compact icon="table-off" title={t('import.noRows')} />}
      />
      {isMapping && (
        <ColumnsSheet columns={columns} onApply={onSetFields} onClose={() => setIsMapping(false)} />
      )}
    </>
  );
}
