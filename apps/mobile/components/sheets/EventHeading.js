import { useTranslation } from 'react-i18next';

import { formatEventTitle, formatEventVenueAndTime } from '../../lib/documents/sheetContent';
import { ListRow, Text } from '../ui';

/** Names a function on a sheet, and warns when it is tentative or cancelled. */
export function EventHeading({ event, summary }) {
  const { t } = useTranslation();
  const { date, status } = event.booking;
  return (
    <ListRow
      date={date}
      tone={status === 'cancelled' ? 'danger' : undefined}
      title={formatEventTitle(t, event)}
      subtitle={formatEventVenueAndTime(t, event)}
    >
      {summary ? <Text variant="captionStrong">{summary}</Text> : null}
      {status === 'tentative' && (
        <Text variant="captionStrong" color="warning">
          {t('sheets.tentative')}
        </Text>
      )}
      {status === 'cancelled' && (
        <Text variant="bodyStrong" color="danger">
          {t('sheets.cancelled')}
        </Text>
      )}
    </ListRow>
  );
}
