import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { Button, Notice, Screen, useConfirm } from '../../components/ui';
import { VenueSettingsCard } from '../../components/venues/VenueSettingsCard';
import { useServices } from '../../lib/services/ServicesContext';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import { selectUpcomingCounts } from '../../store/venues';

/** One venue's settings, and archiving it. */
export function VenueSettingsScreen({ venue }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const records = useRecords();
  const today = useToday();
  const hasOtherVenues = usePermittedVenues().length > 1;
  const saveArchived = (archived) => saveMutation([buildUpdate('venue', venue, { archived })]);

  const restore = useAsyncAction(() => saveArchived(false));
  const archive = useAsyncAction(async () => {
    const { bookingCount } = selectUpcomingCounts(records, { venueId: venue.id }, today);
    if (bookingCount > 0) {
      snackbar.show(t('venues.hasUpcomingBookings', { count: bookingCount }));
      return;
    }
    const isConfirmed = await confirm({
      title: t('venues.archiveTitle', { name: venue.name }),
      message: t('venues.archiveMessage'),
      confirmLabel: t('common.archive'),
      destructive: true,
    });
    if (isConfirmed) await saveArchived(true);
  });

  return (
    <Screen title={venue.name} refreshable>
      {venue.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={t('common.archived')}
          message={t('venues.archiveMessage')}
        >
          <Button compact variant="secondary" label={t('common.restore')} onPress={restore.run} />
        </Notice>
      )}
      <VenueSettingsCard venue={venue} />
      {!venue.archived && hasOtherVenues && (
        <Button
          variant="dangerText"
          icon="archive-outline"
          label={t('venues.archive')}
          onPress={archive.run}
        />
      )}
    </Screen>
  );
}
