import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { COURSES, formatCourse } from '../../lib/domain/catering';
import { amountSchema, nameSchema } from '../../lib/i18n/validation';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, useRecords } from '../../store/hooks';
import { AmountField, ChipsField, FormSheet, PresetField, TextField, useAppForm } from '../form';
import { CatalogRemovalButtons } from '../catalog/CatalogRemovalButtons';

const schema = z.object({
  name: nameSchema,
  category: nameSchema,
  veg: z.boolean(),
  pricePerPlatePaise: amountSchema,
});
const NEW_VALUES = { name: '', category: COURSES.mains, veg: true, pricePerPlatePaise: null };

/** Edits `menuItem`, or without one adds a dish to a venue's menu. */
export function MenuItemSheet({ venueId, menuItem, onClose }) {
  const { t } = useTranslation();
  const { saveMutation, createId } = useActions();
  const menuItems = useRecords().listBy('menuItem', 'venueId', venueId);
  const form = useAppForm({ schema, defaultValues: menuItem ?? NEW_VALUES });
  const { control } = form;
  const categories = new Set([
    ...Object.values(COURSES),
    ...menuItems.map(({ category }) => category),
  ]);

  const saveMenuItem = (values) =>
    saveMutation([
      menuItem
        ? buildUpdate('menuItem', menuItem, values)
        : buildCreate('menuItem', createId(), { ...values, venueId }),
    ]);

  return (
    <FormSheet
      form={form}
      title={menuItem ? t('menu.editTitle') : t('menu.add')}
      onSave={saveMenuItem}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('menu.name')} />
      <ChipsField
        control={control}
        name="veg"
        options={[
          { value: true, label: t('menu.veg'), icon: 'circle-box-outline', tone: 'success' },
          { value: false, label: t('menu.nonVeg'), icon: 'triangle', tone: 'danger' },
        ]}
      />
      <PresetField
        control={control}
        name="category"
        label={t('menu.course')}
        options={[...categories].map((value) => ({ value, label: formatCourse(t, value) }))}
      />
      <AmountField control={control} name="pricePerPlatePaise" label={t('menu.price')} />
      {menuItem && (
        <CatalogRemovalButtons
          entity="menuItem"
          record={menuItem}
          name={menuItem.name}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
