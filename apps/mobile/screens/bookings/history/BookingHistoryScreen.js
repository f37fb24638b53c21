import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '../../../components/bookings/bookingText';
import {
  EmptyState,
  List,
  ListRow,
  RequestErrorState,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { formatTimestamp } from '../../../lib/domain/dateFormat';
import { ROLES } from '../../../lib/domain/permissions';
import { useActions, useRecords } from '../../../store/hooks';
import { useServerData } from '../../../store/useServerData';
import { sizes, spacing } from '../../../theme';
import { describeHistoryEntry } from './describeHistoryEntry';

/** Who changed a booking and its functions, newest first. It needs a connection. */
export function BookingHistoryScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { refresh } = useActions();
  const bookingId = route.params.bookingId;
  // Queued changes are pushed first, so that the history includes them.
  const fetchHistory = useCallback(
    (api) => refresh().then(() => api.bookings.listBookingHistory(bookingId)),
    [refresh, bookingId],
  );
  const { data: entries, error, reload } = useServerData(fetchHistory);

  if (!entries) {
    return (
      <Screen title={t('bookings.history.title')}>
        {error ? <RequestErrorState error={error} onRetry={reload} /> : <Skeleton />}
      </Screen>
    );
  }
  const rows = entries
    .map((entry) => ({ ...entry, ...describeHistoryEntry(t, records, entry) }))
    .filter(({ lines }) => lines.length > 0);
  return (
    <Screen scroll={false} title={t('bookings.history.title')}>
      <List
        grouped
        data={rows}
        onRefresh={reload}
        renderItem={({ item }) => <HistoryRow row={item} />}
        empty={<EmptyState icon="history" title={t('bookings.history.empty')} />}
      />
    </Screen>
  );
}

/** The server names a member without a name by their role, and its own jobs by an empty string. */
function formatAuthor(t, memberName) {
  if (!memberName) return t('bookings.history.automatic');
  return ROLES.includes(memberName) ? t(`team.roles.${memberName}`) : memberName;
}

function HistoryRow({ row: { icon, lines, memberName, occurredAt } }) {
  const { t } = useTranslation();
  const [title, ...details] = lines;
  const author = formatAuthor(t, memberName);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinFacts([author, formatTimestamp(t, occurredAt)])}
      />
      {details.length > 0 && (
        <Stack gap="xs" style={styles.details}>
          {details.map((line, lineIndex) => (
            <Text key={lineIndex} variant="caption" color="text">
              {line}
            </Text>
          ))}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: sizes.tile + spacing.md, paddingBottom: spacing.md },
});
