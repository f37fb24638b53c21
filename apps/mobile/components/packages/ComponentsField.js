import { z } from 'zod';

import { getFieldRules } from '../../lib/domain/limits';
import { useField } from '../form';
import { LineItemsField } from '../lineItems/LineItemsField';

/** The items of a package or quotation. The item editor has already checked each one. */
export const componentsSchema = z
  .array(z.looseObject({}))
  .min(1, 'quotations.errors.noItems')
  .max(getFieldRules('package', 'components').maxItems);

/** The items of a package or quotation, each of which can be priced per guest. */
export function ComponentsField({ control, name, ...editorProps }) {
  const { value, setValue, error } = useField({ control, name });
  return (
    <LineItemsField
      allowPerGuest
      items={value}
      onChange={setValue}
      error={error}
      {...editorProps}
    />
  );
}
