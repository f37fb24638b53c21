import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isColumnUnused, listMissingFields } from '../../lib/domain/imports';
import { ListRow, Text } from '../ui';
import { ColumnsSheet, formatColumnHeading } from './ColumnsSheet';

/** Says which required fields have no column and which values are left out, and opens the choice. */
export function ColumnsRow({ columns, onSetFields }) {
  const { t } = useTranslation();
  const [isMapping, setIsMapping] = useState(false);
  const missingNames = listMissingFields(columns).map((field) => t(`import.fields.${field}`));
  const usedCount = columns.filter(({ field }) => field !== 'ignore').length;
  const unusedHeadings = columns.flatMap((column, columnIndex) => {
    if (!isColumnUnused(column)) return [];
    const heading = formatColumnHeading(t, column, columnIndex);
    return column.sheetName ? `${heading} (${column.sheetName})` : heading;
  });

  return (
    <>
      <ListRow
        icon="table-column"
        tone={missingNames.length > 0 ? 'danger' : 'primary'}
        title={t('import.columns.title')}
        subtitle={t('import.columns.summary', { matched: usedCount, total: columns.length })}
        onPress={() => setIsMapping(true)}
      >
        {missingNames.length > 0 && (
          <Text variant="captionStrong" color="danger">
            {t('import.columns.missing', { fields: missingNames.join(', ') })}
          </Text>
        )}
        {unusedHeadings.length > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('import.columns.unused', { headings: unusedHeadings.join(', ') })}
          </Text>
        )}
      </ListRow>
      {isMapping && (
        <ColumnsSheet columns={columns} onApply={onSetFields} onClose={() => setIsMapping(false)} />
      )}
    </>
  );
}
