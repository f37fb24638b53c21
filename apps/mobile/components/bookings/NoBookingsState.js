import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IMPORT_PERMISSIONS } from '../../lib/domain/imports';
import { usePermissions } from '../../store/hooks';
import { Button, EmptyState } from '../ui';

/** The state of a venue without bookings, which offers to add one or to import a diary. */
export function NoBookingsState({ compact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const canAdd = can('booking.write');
  return (
    <EmptyState
      compact={compact}
      icon="calendar-heart"
      title={t('bookings.empty.title')}
      message={canAdd ? t('bookings.empty.message') : t('bookings.empty.readerMessage')}
      actionLabel={canAdd && t('bookings.empty.add')}
      onAction={() => navigation.navigate('BookingForm')}
    >
      {IMPORT_PERMISSIONS.every(can) && (
        <Button
          compact
          variant="text"
          icon="file-excel-outline"
          label={t('bookings.empty.import')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
