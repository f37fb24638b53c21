import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_ROW_STATUSES, isColumnUnused } from '../../lib/domain/imports';
import { ChipGroup, EmptyState, List, ListCard, ListRow, Notice, Text } from '../ui';
import { ColumnsRow } from './ColumnsRow';
import { ImportRow } from './ImportRow';

const STATUS_TONES = {
  ready: 'success',
  duplicate: 'neutral',
  clashing: 'danger',
  invalid: 'danger',
};

/** A file's columns and its rows by status, problems first. `notice` goes above them. */
export function ImportPreview({ draft, notice, onPickFile, onSetFields }) {
  const { t } = useTranslation();
  const { file, columns, rows, skippedSheetNames = [] } = draft;
  const [chosenStatus, setChosenStatus] = useState(null);
  const rowsByStatus = useMemo(() => groupBy(rows, 'status'), [rows]);
  const statuses = IMPORT_ROW_STATUSES.filter((candidate) => rowsByStatus[candidate]);
  const status = statuses.includes(chosenStatus) ? chosenStatus : statuses[0];
  const hasUnusedColumns = columns.some(isColumnUnused);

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
        <ColumnsRow columns={columns} onSetFields={onSetFields} />
      </ListCard>
      {skippedSheetNames.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('import.skippedSheets.title', { names: skippedSheetNames.join(', ') })}
          message={t('import.skippedSheets.message')}
        />
      )}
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
    <List
      grouped
      header={header}
      data={rowsByStatus[status] ?? []}
      // Row numbers repeat across the worksheets of a workbook.
      keyExtractor={(_, index) => `${status}${index}`}
      renderItem={({ item }) => <ImportRow row={item} hasUnusedColumns={hasUnusedColumns} />}
      empty={<EmptyState compact icon="table-off" title={t('import.noRows')} />}
    />
  );
}
