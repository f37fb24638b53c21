import { useTranslation } from 'react-i18next';

import { formatEventTitle, formatEventVenueAndTime } from '../../lib/documents/sheetContent';
import { ListRow, Notice, Text } from '../ui';

/** Names a function on a sheet, and warns when it is tentative or cancelled. */
export function EventHeading({ event, summary }) {
  const { t } = useTranslation();
  const { date, status } = event.booking;
  return (
    <>
      <ListRow
        date={date}
        title={formatEventTitle(t, event)}
        subtitle={formatEventVenueAndTime(t, event)}
      >
        {summary ? <Text variant="captionStrong">{summary}</Text> : null}
        {status === 'tentative' && (
          <Text variant="captionStrong" color="warning">
            {t('sheets.tentative')}
          </Text>
        )}
      </ListRow>
      {status === 'cancelled' && <Notice tone="danger" title={t('sheets.cancelled')} />}
    </>
  );
}
