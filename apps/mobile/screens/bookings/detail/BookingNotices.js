import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../components/form';
import { Button, Notice } from '../../../components/ui';
import { getErrorKey } from '../../../lib/api/errors';
import { getDefaultHoldUntil, isHoldExpired, isLive } from '../../../lib/domain/bookings';
import { formatWeekdayDate } from '../../../lib/domain/dateFormat';
import { addDays } from '../../../lib/domain/dates';
import { buildUpdate, FIELD_GROUPS } from '../../../lib/sync/changes';
import {
  useActions,
  useAppStore,
  usePermissions,
  useRecords,
  useToday,
} from '../../../store/hooks';

/** Explains a booking's rejection, its wait for a connection, and the end of its hold. */
export function BookingNotices({ booking, functions }) {
  const { t } = useTranslation();
  const isOnline = useAppStore((state) => state.sync.isOnline);
  const serverBooking = useRecords().getServerRecord('booking', booking.id);
  if (booking.rejection) return <RejectionNotice booking={booking} />;

  const isSlotUnchecked =
    isLive(booking) &&
    FIELD_GROUPS.booking.some((field) => !isEqual(booking[field], serverBooking?.[field]));
  return (
    <>
      {booking.syncState === 'pending' && !isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          title={t('bookings.detail.pendingTitle')}
          message={isSlotUnchecked && t('bookings.detail.pendingMessage')}
        />
      )}
      {booking.status === 'tentative' && booking.holdUntil && (
        <HoldNotice booking={booking} functions={functions} />
      )}
    </>
  );
}

function RejectionNotice({ booking }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('bookings.detail.rejectedTitle')}
      message={t(getErrorKey(booking.rejection))}
    />
  );
}

function HoldNotice({ booking, functions }) {
  const { t } = useTranslation();
  const today = useToday();
  const { can } = usePermissions();
  const { saveMutation } = useActions();
  const isExpired = isHoldExpired(booking, today);
  const date = formatWeekdayDate(t, booking.holdUntil, today);
  const getExtendedDate = (hold) => getDefaultHoldUntil(hold.date, today);
  const isExtendable = (hold) =>
    hold.status === 'tentative' && hold.holdUntil && getExtendedDate(hold) > hold.holdUntil;
  const isEnding = booking.holdUntil <= addDays(today, 1);
  const extend = useAsyncAction(() =>
    saveMutation(
      functions
        .filter(isExtendable)
        .map((hold) => buildUpdate('booking', hold, { holdUntil: getExtendedDate(hold) })),
    ),
  );

  return (
    <Notice
      tone={isExpired ? 'danger' : 'warning'}
      icon="timer-sand"
      title={isExpired ? t('bookings.hold.ended', { date }) : t('bookings.hold.until', { date })}
      message={isExpired && t('bookings.hold.endedMessage')}
    >
      {isEnding && isExtendable(booking) && can('booking.write') && (
        <Button
          compact
          variant="secondary"
          label={t('bookings.hold.extend', {
            date: formatWeekdayDate(t, getExtendedDate(booking), today),
          })}
          onPress={extend.run}
        />
      )}
    </Notice>
  );
}
