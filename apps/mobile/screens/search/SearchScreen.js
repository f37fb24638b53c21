import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/search/RecordList';
import { EmptyState, NoResultsState, Screen, SearchField, Text } from '../../components/ui';
import { MIN_QUERY_LENGTH } from '../../lib/domain/search';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectSearchResults } from '../../store/search';

/** Names only the fields that the member's phone holds. */
function getSearchHints(t, { can, canSeePrices }) {
  if (can('payment.read')) {
    return { placeholder: t('search.placeholder'), prompt: t('search.promptMessage') };
  }
  return canSeePrices
    ? { placeholder: t('customers.search'), prompt: t('search.promptContacts') }
    : { placeholder: t('common.name'), prompt: t('search.promptNames') };
}

/** One search over the customers, bookings, enquiries and invoices of every permitted venue. */
export function SearchScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const hints = getSearchHints(t, usePermissions());
  const [text, setText] = useState('');
  const input = useDeferredValue(text.trim());
  const results = useMemo(
    () => (input.length < MIN_QUERY_LENGTH ? null : selectSearchResults(records, { input, today })),
    [records, input, today],
  );
  const recordsByEntity = results
    ? {
        customer: results.customers,
        booking: results.bookings,
        enquiry: results.enquiries,
        invoice: results.invoices,
      }
    : {};

  return (
    <Screen
      title={t('common.search')}
      scroll={false}
      toolbar={
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={hints.placeholder}
        />
      }
    >
      <RecordList
        recordsByEntity={recordsByEntity}
        footer={
          results?.hasMore && (
            <Text variant="caption" align="center">
              {t('search.hasMore')}
            </Text>
          )
        }
        empty={
          results ? (
            <NoResultsState />
          ) : (
            <EmptyState
              compact
              icon="magnify"
              title={t('search.promptTitle')}
              message={hints.prompt}
            />
          )
        }
      />
    </Screen>
  );
}
