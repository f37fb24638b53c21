import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuItemSheet } from '../../components/catering/MenuItemSheet';
import { VegMark } from '../../components/catering/VegMark';
import {
  EmptyState,
  FloatingButton,
  List,
  ListRow,
  NoResultsState,
  Screen,
  SearchField,
} from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { formatCourse } from '../../lib/domain/catering';
import { formatRupees } from '../../lib/domain/money';
import { selectMenuItems } from '../../store/catalog';
import { usePermissions, useRecords } from '../../store/hooks';

/** A venue's dishes by course. */
export function MenuScreen() {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { venue } = useVenueSelection({ allowAll: false });
  const records = useRecords();
  const [input, setInput] = useState('');
  const [sheet, setSheet] = useState(null);
  const hasDishes = records.listBy('menuItem', 'venueId', venue?.id).length > 0;
  const canEdit = can('catalog.write') && Boolean(venue);
  const addDish = canEdit ? () => setSheet({}) : undefined;

  return (
    <Screen
      title={t('menu.title')}
      scroll={false}
      picker={<VenuePicker allowAll={false} />}
      toolbar={
        hasDishes && (
          <SearchField value={input} onChangeText={setInput} placeholder={t('menu.search')} />
        )
      }
      floatingButton={
        hasDishes && canEdit && <FloatingButton label={t('menu.add')} onPress={addDish} />
      }
    >
      <List
        grouped
        data={selectMenuItems(records, venue?.id, input)}
        getSectionTitle={({ archived, category }) =>
          archived ? t('common.archived') : formatCourse(t, category)
        }
        renderItem={({ item: menuItem }) => (
          <ListRow
            leading={<VegMark isVeg={menuItem.veg} />}
            title={menuItem.name}
            value={menuItem.pricePerPlatePaise && formatRupees(menuItem.pricePerPlatePaise)}
            onPress={canEdit ? () => setSheet({ menuItem }) : undefined}
          />
        )}
        empty={
          hasDishes ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="silverware-fork-knife"
              title={t('menu.emptyTitle')}
              message={canEdit ? t('menu.emptyMessage') : t('menu.readOnlyMessage')}
              actionLabel={t('menu.add')}
              onAction={addDish}
            />
          )
        }
      />
      {sheet && (
        <MenuItemSheet
          venueId={venue.id}
          menuItem={sheet.menuItem}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
