import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoVenueState } from '../../components/bookings/NoVenueState';
import { useSharing } from '../../components/sharing/useSharing';
import { Button, EmptyState, List, Screen } from '../../components/ui';
import { addMonths, getIndianTime, getMonthKey } from '../../lib/domain/dates';
import { selectFreeDates } from '../../store/dateFinder';
import { useActions, usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import { DateCriteriaFields } from './DateCriteriaFields';
import { FreeDateCard } from './FreeDateCard';
import { formatFreeDatesMessage, MAX_SHARED_DATE_COUNT } from './freeDatesMessage';

/** Finds free dates across the member's venues for a caller, to hold one or to send the list. */
export function DateFinderScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const venues = usePermittedVenues();
  const today = useToday();
  const timeOfDay = getIndianTime(useActions().getNowMs());
  const { sendText } = useSharing();
  const [criteria, setCriteria] = useState({
    monthKeys: [getMonthKey(today), addMonths(getMonthKey(today), 1)],
    guests: null,
    isMuhuratOnly: false,
    isWeekendOnly: false,
  });
  const freeDates = useMemo(
    () => selectFreeDates(records, criteria, { venues, today, timeOfDay }),
    [records, criteria, venues, today, timeOfDay],
  );
  const isTooLarge =
    Boolean(criteria.guests) && venues.every(({ capacity }) => capacity < criteria.guests);

  const sendButton = (
    <Button
      icon="whatsapp"
      label={
        freeDates.length > MAX_SHARED_DATE_COUNT
          ? t('dateFinder.sendFirst', { total: MAX_SHARED_DATE_COUNT })
          : t('dateFinder.send', { count: freeDates.length })
      }
      onPress={() => sendText(null, formatFreeDatesMessage(t, freeDates, today))}
    />
  );

  if (venues.length === 0) {
    return (
      <Screen title={t('dateFinder.title')}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={t('dateFinder.title')}
      footer={freeDates.length > 0 && sendButton}
    >
      <List
        data={freeDates}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <FreeDateCard freeDate={item} guests={criteria.guests} showsVenue={venues.length > 1} />
        )}
        header={
          <DateCriteriaFields
            criteria={criteria}
            resultCount={freeDates.length}
            onChange={(change) => setCriteria({ ...criteria, ...change })}
          />
        }
        empty={
          <EmptyState
            compact
            icon="calendar-remove-outline"
            title={t('dateFinder.empty.title')}
            message={isTooLarge ? t('dateFinder.empty.tooLarge') : t('dateFinder.empty.message')}
          />
        }
      />
    </Screen>
  );
}
