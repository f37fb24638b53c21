import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assignColumnField } from '../../lib/domain/imports';
import { getSchema } from '../../lib/domain/limits';
import { Select } from '../form';
import { Button, SectionHeader, Sheet } from '../ui';

/** Returns a column's heading, or its number when the heading is blank. */
export function formatColumnHeading(t, { heading }, columnIndex) {
  return heading || t('import.columns.untitled', { number: columnIndex + 1 });
}

/** Corrects the field that each column of a file is read as. `onApply` receives the fields. */
export function ColumnsSheet({ columns: initialColumns, onApply, onClose }) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(initialColumns);
  const options = getSchema('ImportField').enum.map((value) => ({
    value,
    label: t(`import.fields.${value}`),
  }));

  function applyFields() {
    onClose();
    onApply(columns.map(({ field }) => field));
  }

  return (
    <Sheet
      fullHeight
      title={t('import.columns.title')}
      footer={<Button label={t('import.columns.apply')} onPress={applyFields} />}
      onClose={onClose}
    >
      {columns.map((column, columnIndex) => (
        <Fragment key={columnIndex}>
          {column.sheetName !== columns[columnIndex - 1]?.sheetName && (
            <SectionHeader title={t('import.columns.sheet', { name: column.sheetName })} />
          )}
          <Select
            label={formatColumnHeading(t, column, columnIndex)}
            hint={column.sample && t('import.columns.sample', { value: column.sample })}
            options={options}
            value={column.field}
            onChange={(field) => setColumns(assignColumnField(columns, columnIndex, field))}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
