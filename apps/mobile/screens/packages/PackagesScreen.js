import { useTranslation } from 'react-i18next';

import { formatPackageContents, formatPackagePrice } from '../../components/packages/packageText';
import { EmptyState, FloatingButton, List, ListRow, Screen, Text } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { selectPackages } from '../../store/catalog';
import { usePermissions, useRecords } from '../../store/hooks';

/** A venue's packages. A member who may not see prices gets only their names. */
export function PackagesScreen({ navigation }) {
  const { t } = useTranslation();
  const { can, canSeePrices } = usePermissions();
  const { venue } = useVenueSelection({ allowAll: false });
  const packages = selectPackages(useRecords(), venue?.id);
  const canEdit = can('catalog.write') && canSeePrices && Boolean(venue);
  const openForm = (packageId) =>
    navigation.navigate('PackageForm', { venueId: venue.id, packageId });

  return (
    <Screen
      title={t('packages.title')}
      scroll={false}
      picker={<VenuePicker allowAll={false} />}
      floatingButton={
        canEdit &&
        packages.length > 0 && <FloatingButton label={t('packages.add')} onPress={openForm} />
      }
    >
      <List
        grouped
        data={packages}
        getSectionTitle={({ archived }) => (archived ? t('common.archived') : '')}
        renderItem={({ item: { id, name, components, archived } }) => (
          <ListRow
            icon="gift-outline"
            tone={archived ? 'neutral' : 'primary'}
            title={name}
            subtitle={formatPackageContents(t, components)}
            onPress={canEdit ? () => openForm(id) : undefined}
          >
            {components && (
              <Text variant="label" color="primary">
                {formatPackagePrice(t, components)}
              </Text>
            )}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('packages.emptyTitle')}
            message={canEdit ? t('packages.emptyMessage') : t('menu.readOnlyMessage')}
            actionLabel={t('packages.add')}
            onAction={canEdit ? openForm : undefined}
          />
        }
      />
    </Screen>
  );
}
