import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '../../components/customers/CustomerRow';
import {
  Button,
  EmptyState,
  FloatingButton,
  List,
  NoResultsState,
  Screen,
  SearchField,
} from '../../components/ui';
import { IMPORT_PERMISSIONS } from '../../lib/domain/imports';
import { usePermissions, useRecords } from '../../store/hooks';
import { selectCustomerList } from '../../store/search';
import { CUSTOMER_CREATE_PERMISSIONS } from './customerPermissions';

/** The account's customers by name. */
export function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const { can, canAny, canSeePrices } = usePermissions();
  const records = useRecords();
  const [input, setInput] = useState('');
  const deferredInput = useDeferredValue(input);
  const entries = useMemo(
    () => selectCustomerList(records, deferredInput),
    [records, deferredInput],
  );
  const hasCustomers = records.list('customer').length > 0;
  const openForm =
    canAny(CUSTOMER_CREATE_PERMISSIONS) && (() => navigation.navigate('CustomerForm'));

  return (
    <Screen
      title={t('customers.title')}
      scroll={false}
      toolbar={
        hasCustomers && (
          <SearchField
            value={input}
            onChangeText={setInput}
            placeholder={canSeePrices ? t('customers.search') : t('common.name')}
          />
        )
      }
      floatingButton={
        hasCustomers && openForm && <FloatingButton label={t('customers.add')} onPress={openForm} />
      }
    >
      <List
        grouped
        data={entries}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => <CustomerRow customer={item.customer} />}
        empty={
          hasCustomers ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              actionLabel={t('customers.add')}
              onAction={openForm}
            >
              {IMPORT_PERMISSIONS.every(can) && (
                <Button
                  compact
                  variant="text"
                  icon="file-excel-outline"
                  label={t('import.title')}
                  onPress={() => navigation.navigate('Import')}
                />
              )}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
