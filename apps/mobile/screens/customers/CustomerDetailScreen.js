import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactTiles } from '../../components/customers/ContactTiles';
import { CustomerSummary } from '../../components/customers/CustomerSummary';
import { RecordList } from '../../components/search/RecordList';
import {
  ActionTile,
  Button,
  EmptyState,
  IconButton,
  NotFoundState,
  Screen,
} from '../../components/ui';
import { selectCustomerHistory } from '../../store/customerHistory';
import { usePermissions, useRecords } from '../../store/hooks';
import { CUSTOMER_WRITE_PERMISSIONS } from './customerPermissions';

/** A customer with their dues, bookings, enquiries and payments. */
export function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can, canAny, canSeePrices } = usePermissions();
  const records = useRecords();
  const { customerId } = route.params;
  const customer = records.get('customer', customerId);
  const history = useMemo(() => selectCustomerHistory(records, customerId), [records, customerId]);
  const openScreen = (name) => navigation.navigate(name, { customerId });

  if (!customer) {
    return (
      <Screen title={t('customers.customer')}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <Screen
      title={customer.name}
      scroll={false}
      actions={
        canAny(CUSTOMER_WRITE_PERMISSIONS) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => openScreen('CustomerForm')}
          />
        )
      }
      footer={
        can('booking.write') && (
          <Button label={t('customers.newBooking')} onPress={() => openScreen('BookingForm')} />
        )
      }
    >
      <RecordList
        recordsByEntity={{
          booking: history.bookings,
          enquiry: history.enquiries,
          payment: history.payments,
        }}
        header={
          canSeePrices && (
            <>
              <CustomerSummary customer={customer} history={history} />
              <ContactTiles customer={customer}>
                {can('enquiry.write') && (
                  <ActionTile
                    icon="phone-plus-outline"
                    label={t('enquiries.add')}
                    onPress={() => openScreen('EnquiryForm')}
                  />
                )}
              </ContactTiles>
            </>
          )
        }
        empty={<EmptyState compact icon="history" title={t('customers.noHistory')} />}
      />
    </Screen>
  );
}
