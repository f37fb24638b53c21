import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * The three-dot button and its sheet of `items`, each `{ label, icon, onPress, destructive? }`.
 * Falsy items are left out, and so is the button when none remains.
 */
export function OverflowMenu({ items, label }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('common.moreActions');
  const visibleItems = items.filter(Boolean);
  if (visibleItems.length === 0) return null;

  function handlePress(item) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View>
          {visibleItems.map((item) => (
            <ListRow
              key={item.label}
              aria-label={item.label}
              icon={item.icon}
              tone={item.destructive ? 'danger' : 'primary'}
              title={item.label}
              chevron={false}
              onPress={() => handlePress(item)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
