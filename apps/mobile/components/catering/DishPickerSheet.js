import xorBy from 'lodash/xorBy';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCourse } from '../../lib/domain/catering';
import { formatRupees } from '../../lib/domain/money';
import { selectMenuItems } from '../../store/catalog';
import { usePermissions, useRecords } from '../../store/hooks';
import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  NoResultsState,
  Row,
  SearchField,
  SectionHeader,
  Sheet,
  Text,
} from '../ui';
import { MenuItemSheet } from './MenuItemSheet';
import { VegMark } from './VegMark';

/** Ticks the dishes of a venue's menu on and off in an order's `items`. */
export function DishPickerSheet({ venueId, items, onChange, onClose }) {
  const { t } = useTranslation();
  const canAdd = usePermissions().can('catalog.write');
  const [input, setInput] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const isChosen = (id) => items.some(({ menuItemId }) => menuItemId === id);
  const menuItems = selectMenuItems(useRecords(), venueId, input).filter(
    ({ archived }) => !archived,
  );
  if (isAdding) return <MenuItemSheet venueId={venueId} onClose={() => setIsAdding(false)} />;

  const renderMenuItem = ({ id, name, veg, category, pricePerPlatePaise }, index) => (
    <Fragment key={id}>
      {menuItems[index - 1]?.category !== category && (
        <SectionHeader title={formatCourse(t, category)} />
      )}
      <ListRow
        role="checkbox"
        aria-label={name}
        aria-checked={isChosen(id)}
        leading={<VegMark isVeg={veg} />}
        title={name}
        trailing={
          <Row gap="md">
            <Text color="secondaryText">{formatRupees(pricePerPlatePaise)}</Text>
            <Icon
              name={isChosen(id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChosen(id) ? 'primary' : 'secondaryText'}
            />
          </Row>
        }
        onPress={() => onChange(xorBy(items, [{ menuItemId: id, qty: 1 }], 'menuItemId'))}
      />
    </Fragment>
  );

  return (
    <Sheet
      fullHeight
      title={t('catering.chooseDishes')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField value={input} onChangeText={setInput} placeholder={t('menu.search')} />
      <View>{menuItems.map(renderMenuItem)}</View>
      {menuItems.length === 0 &&
        (input ? (
          <NoResultsState />
        ) : (
          <EmptyState
            compact
            icon="silverware-fork-knife"
            title={t('menu.emptyTitle')}
            message={canAdd ? t('menu.emptyMessage') : t('menu.readOnlyMessage')}
          />
        ))}
      {canAdd && (
        <Button
          variant="text"
          icon="plus"
          label={t('menu.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
    </Sheet>
  );
}
