import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoVenueState } from '../../components/bookings/NoVenueState';
import { ListCard, ListRow, Screen } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { getMonthKey } from '../../lib/domain/dates';
import { usePermissions, useToday } from '../../store/hooks';
import { CalendarCard } from './CalendarCard';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthSwitcher } from './MonthSwitcher';
import { SlotSheet } from './SlotSheet';

/** The month grid. The route's `date` is the date whose slot sheet is open. */
export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { can } = usePermissions();
  const { venue, venues: permittedVenues } = useVenueSelection();
  const venues = venue ? [venue] : permittedVenues;
  const selectedDate = route.params?.date;
  const [browsedMonthKey, setBrowsedMonthKey] = useState(getMonthKey(today));
  const monthKey = selectedDate ? getMonthKey(selectedDate) : browsedMonthKey;
  const firstDate = `${monthKey}-01`;
  const blockParams = { venueId: venue?.id, date: firstDate > today ? firstDate : today };

  function closeSheet() {
    setBrowsedMonthKey(monthKey);
    navigation.setParams({ date: undefined });
  }

  if (venues.length === 0) {
    return (
      <Screen refreshable title={t('common.tabs.Calendar')}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <Screen refreshable title={t('common.tabs.Calendar')} picker={<VenuePicker />}>
      <CalendarCard>
        <MonthSwitcher monthKey={monthKey} onChange={setBrowsedMonthKey} />
        <MonthGrid
          venues={venues}
          monthKey={monthKey}
          selectedDate={selectedDate}
          onMonthChange={setBrowsedMonthKey}
          onSelectDate={(date) => navigation.setParams({ date })}
        />
        <CalendarLegend />
      </CalendarCard>
      <ListCard>
        <ListRow
          icon="calendar-search"
          title={t('dateFinder.title')}
          subtitle={t('calendar.dateFinderHint')}
          onPress={() => navigation.navigate('DateFinder')}
        />
        <ListRow
          icon="star-four-points"
          tone="auspicious"
          title={t('calendar.auspicious.title')}
          onPress={() => navigation.navigate('AuspiciousDates', { monthKey })}
        />
        {can('booking.confirm') && can('booking.write') && (
          <ListRow
            icon="calendar-lock-outline"
            tone="neutral"
            title={t('bookings.block.title')}
            onPress={() => navigation.navigate('BlockDates', blockParams)}
          />
        )}
      </ListCard>
      {selectedDate && <SlotSheet date={selectedDate} venues={venues} onClose={closeSheet} />}
    </Screen>
  );
}
