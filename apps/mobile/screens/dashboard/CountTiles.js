import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../components/ui';
import { groupDigits } from '../../lib/domain/money';
import { selectEventsOnDate, selectMonthBookingCount } from '../../store/dashboard';
import { selectOpenEnquiryCount } from '../../store/enquiries';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

/** Three counts, each opening its list. A role without enquiries gets today's guests instead. */
export function CountTiles({ venueIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const events = selectEventsOnDate(records, venueIds, today);

  return (
    <Row wrap align="stretch">
      <StatTile
        icon="party-popper"
        label={t('dashboard.eventsToday')}
        value={groupDigits(events.length)}
        onPress={() => navigation.navigate('Bookings', { filter: 'today' })}
      />
      <StatTile
        icon="calendar-check-outline"
        label={t('bookings.filters.month')}
        value={groupDigits(selectMonthBookingCount(records, venueIds, today))}
        onPress={() => navigation.navigate('Bookings', { filter: 'month' })}
      />
      {can('enquiry.write') ? (
        <StatTile
          icon="phone-in-talk-outline"
          label={t('dashboard.openEnquiries')}
          value={groupDigits(selectOpenEnquiryCount(records, venueIds))}
          onPress={() => navigation.navigate('Enquiries')}
        />
      ) : (
        <StatTile
          icon="account-group-outline"
          label={t('dashboard.guestsToday')}
          value={groupDigits(sumBy(events, 'guests'))}
          onPress={() => navigation.navigate('EventSheet', { date: today })}
        />
      )}
    </Row>
  );
}
