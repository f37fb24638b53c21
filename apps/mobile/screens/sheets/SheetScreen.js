import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharing } from '../../components/sharing/useSharing';
import { EventSheet } from '../../components/sheets/EventSheet';
import { KitchenSheet } from '../../components/sheets/KitchenSheet';
import {
  Button,
  EmptyState,
  IconButton,
  NotFoundState,
  PeriodStepper,
  Screen,
  SegmentedControl,
  Stack,
  useIsNarrow,
} from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import {
  buildEventSheetDocument,
  buildKitchenSheetDocument,
} from '../../lib/documents/sheetDocuments';
import { canEditCatering } from '../../lib/domain/catering';
import { formatLongDate, formatWeekdayDate } from '../../lib/domain/dateFormat';
import { addDays } from '../../lib/domain/dates';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectSheetEvents } from '../../store/sheets';

/** The kitchen and event sheets of one function or of a whole day. The route picks the first. */
export function SheetScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { can } = usePermissions();
  const selection = useVenueSelection();
  const isNarrow = useIsNarrow();
  const { sharePdf, printPdf, isBusy } = useSharing();
  const records = useRecords();
  const today = useToday();
  const [isKitchen, setIsKitchen] = useState(route.name === 'KitchenSheet');
  const { bookingId, date = today, venueId } = route.params;
  // The day of a booking that is outside the chosen venue shows the booking's venue.
  const venue = records.get('venue', venueId) ?? selection.venue;
  const venueIds = venueId ? [venueId] : selection.venueIds;
  const booking = records.get('booking', bookingId);
  const allEvents = selectSheetEvents(records, { bookingId, date, venueIds });
  const events = isKitchen ? allEvents.filter(({ order }) => order) : allEvents;
  const Sheet = isKitchen ? KitchenSheet : EventSheet;
  const buildDocument = isKitchen ? buildKitchenSheetDocument : buildEventSheetDocument;
  const buildPdf = () => buildDocument({ t, language: i18n.language }, events);
  const showDay = (nextDate) => navigation.setParams({ date: nextDate });
  const showBookingDay = () =>
    navigation.setParams({
      bookingId: undefined,
      date: booking.date,
      venueId: venueIds.includes(booking.venueId) ? undefined : booking.venueId,
    });

  function renderEmptyState() {
    if (bookingId && !booking) return <NotFoundState />;
    if (allEvents.length === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('sheets.noEventsTitle')}
          message={t('sheets.noEventsMessage')}
        />
      );
    }
    const canTakeOrder = booking && canEditCatering(booking, can);
    return (
      <EmptyState
        icon="chef-hat"
        title={t('sheets.noOrderTitle')}
        message={t('sheets.noOrderMessage')}
        actionLabel={t('sheets.takeOrder')}
        onAction={canTakeOrder && (() => navigation.navigate('CateringOrder', { bookingId }))}
      />
    );
  }

  return (
    <Screen
      refreshable
      title={isKitchen ? t('sheets.kitchenTitle') : t('sheets.eventTitle')}
      subtitle={!bookingId && selection.venues.length > 1 && venue?.name}
      actions={
        events.length > 0 && (
          <>
            <IconButton
              icon="printer-outline"
              label={t('common.print')}
              disabled={isBusy}
              onPress={() => printPdf(buildPdf())}
            />
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              disabled={isBusy}
              onPress={() => sharePdf(buildPdf())}
            />
          </>
        )
      }
      toolbar={
        <Stack gap="xs">
          <SegmentedControl
            value={isKitchen}
            onChange={setIsKitchen}
            options={[
              { value: false, label: t('sheets.eventTab') },
              { value: true, label: t('sheets.kitchenTab') },
            ]}
          />
          {!bookingId && (
            <PeriodStepper
              label={isNarrow ? formatWeekdayDate(t, date, today) : formatLongDate(t, date)}
              date={date}
              onStep={(direction) => showDay(addDays(date, direction))}
              onPickDate={showDay}
            />
          )}
        </Stack>
      }
    >
      {events.length > 0 ? <Sheet events={events} /> : renderEmptyState()}
      {booking && events.length > 0 && (
        <Button
          variant="text"
          icon="calendar-today"
          label={t('sheets.wholeDay')}
          onPress={showBookingDay}
        />
      )}
    </Screen>
  );
}
