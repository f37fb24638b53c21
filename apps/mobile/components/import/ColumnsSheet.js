import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPEATABLE_IMPORT_FIELDS } from '../../lib/domain/imports';
import { getSchema } from '../../lib/domain/limits';
import { Select } from '../form';
import { Button, Sheet } from '../ui';

/** Corrects the field that each column of a file is read as. `onApply` receives the fields. */
export function ColumnsSheet({ columns, onApply, onClose }) {
  const { t } = useTranslation();
  const [fields, setFields] = useState(() => columns.map(({ field }) => field));
  const options = getSchema('ImportField').enum.map((value) => ({
    value,
    label: t(`import.fields.${value}`),
  }));

  // Several columns may hold advances or notes. Any other field moves from its previous column.
  function setField(columnIndex, field) {
    const isExclusive = !REPEATABLE_IMPORT_FIELDS.includes(field);
    setFields(
      fields.map((other, index) => {
        if (index === columnIndex) return field;
        return isExclusive && other === field ? 'ignore' : other;
      }),
    );
  }

  function applyFields() {
    onClose();
    onApply(fields);
  }

  return (
    <Sheet
      fullHeight
      title={t('import.columns.title')}
      footer={<Button label={t('import.columns.apply')} onPress={applyFields} />}
      onClose={onClose}
    >
      {columns.map(({ heading, sample }, columnIndex) => (
        <Select
          key={columnIndex}
          label={heading || t('import.columns.untitled', { number: columnIndex + 1 })}
          hint={sample && t('import.columns.sample', { value: sample })}
          options={options}
          value={fields[columnIndex]}
          onChange={(field) => setField(columnIndex, field)}
        />
      ))}
    </Sheet>
  );
}
