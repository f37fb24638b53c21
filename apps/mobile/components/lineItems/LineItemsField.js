import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../form';
import { SectionHeader, Stack, Text } from '../ui';
import { LineItemList } from './LineItemList';
import { LineItemSheet } from './LineItemSheet';

/**
 * An editable list of line items or package components. An edited item keeps its other keys, such as
 * `id`. `allowPerGuest` offers the `perGuest` switch, and `children` go under the list.
 */
export function LineItemsField({
  items,
  onChange,
  venue,
  guests,
  allowPerGuest,
  error,
  title,
  emptyText,
  children,
}) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(null);
  const editedItem = items[editedIndex];

  function saveItem(fields) {
    const nextItems = [...items];
    nextItems[editedIndex] = { ...editedItem, ...fields };
    onChange(nextItems);
  }

  function removeItem() {
    onChange(items.filter((_, index) => index !== editedIndex));
    setEditedIndex(null);
  }

  return (
    <Stack>
      <SectionHeader
        title={title ?? t('items.title')}
        actionIcon="plus"
        actionLabel={t('items.add')}
        onAction={() => setEditedIndex(items.length)}
      />
      {items.length === 0 && <Text color="secondaryText">{emptyText ?? t('items.empty')}</Text>}
      <LineItemList
        items={items}
        guests={guests}
        chargesGst={venue?.chargesGst}
        onPressItem={setEditedIndex}
      />
      {error ? <FieldError message={error} /> : null}
      {children}
      {editedIndex !== null && (
        <LineItemSheet
          item={editedItem}
          venue={venue}
          guests={guests}
          allowPerGuest={allowPerGuest}
          onSave={saveItem}
          onRemove={editedItem && removeItem}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Stack>
  );
}
