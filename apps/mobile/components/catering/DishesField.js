import round from 'lodash/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByCourse } from '../../lib/domain/catering';
import { selectDishes } from '../../store/catering';
import { useRecords } from '../../store/hooks';
import { FieldError, useField } from '../form';
import { IconButton, ListCard, ListRow, Notice, SectionHeader, Stack, Text } from '../ui';
import { DishPickerSheet } from './DishPickerSheet';
import { VegMark } from './VegMark';

const PORTION_STEP = 0.5;

/** An order's dishes, each with its portions for a plate. A dish stepped down to none is removed. */
export function DishesField({ control, name, venueId, isAllVeg }) {
  const { t } = useTranslation();
  const { value: items, setValue, error } = useField({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const dishes = groupByCourse(selectDishes(useRecords(), items)).flatMap(
    (course) => course.dishes,
  );

  function addPortions(menuItemId, step) {
    const nextItems = items.map((item) =>
      item.menuItemId === menuItemId ? { ...item, qty: round(item.qty + step, 3) } : item,
    );
    setValue(nextItems.filter(({ qty }) => qty > 0));
  }

  return (
    <Stack>
      <SectionHeader
        title={t('catering.dishes')}
        actionIcon="plus"
        actionLabel={t('catering.chooseDishes')}
        onAction={() => setIsPicking(true)}
      />
      {dishes.length === 0 && <Text color="secondaryText">{t('catering.noDishes')}</Text>}
      <ListCard>
        {dishes.map(({ menuItem: { id, name: dishName, veg }, qty }) => (
          <ListRow
            key={id}
            leading={<VegMark isVeg={veg} />}
            title={dishName}
            subtitle={t('catering.perPlate', { qty })}
            action={
              <>
                <IconButton
                  icon={qty > PORTION_STEP ? 'minus-circle-outline' : 'trash-can-outline'}
                  color="primary"
                  label={t('catering.fewer', { name: dishName })}
                  onPress={() => addPortions(id, -PORTION_STEP)}
                />
                <IconButton
                  icon="plus-circle-outline"
                  color="primary"
                  label={t('catering.more', { name: dishName })}
                  onPress={() => addPortions(id, PORTION_STEP)}
                />
              </>
            }
          />
        ))}
      </ListCard>
      <FieldError message={error} />
      {isAllVeg && dishes.some(({ menuItem }) => !menuItem.veg) && (
        <Notice tone="warning" icon="alert-outline" message={t('catering.noNonVegPlates')} />
      )}
      {isPicking && (
        <DishPickerSheet
          venueId={venueId}
          items={items}
          onChange={setValue}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}
