import { useTranslation } from 'react-i18next';

import { BookingRow } from '../../components/bookings/BookingRow';
import { ContactTiles } from '../../components/customers/ContactTiles';
import { EnquiryProgress } from '../../components/enquiries/EnquiryProgress';
import { EnquirySummary } from '../../components/enquiries/EnquirySummary';
import { useConversion } from '../../components/enquiries/useConversion';
import { useAsyncAction } from '../../components/form';
import { QuotationRow } from '../../components/quotations/QuotationRow';
import {
  ActionTile,
  Button,
  IconButton,
  ListCard,
  NotFoundState,
  OverflowMenu,
  Screen,
  SectionHeader,
  useConfirm,
} from '../../components/ui';
import { isEnquiryOpen } from '../../lib/domain/enquiries';
import { formatPhone } from '../../lib/domain/phone';
import { buildEnquiryRemoval } from '../../store/enquiries';
import { useActions, usePermissions, useRecords } from '../../store/hooks';

/** One enquiry: its details, stage, quotation and booking. */
export function EnquiryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { saveMutation } = useActions();
  const confirm = useConfirm();
  const records = useRecords();
  const { enquiryId } = route.params;
  const enquiry = records.get('enquiry', enquiryId);
  const { bookingId, canConvert } = useConversion(enquiry);

  const { run: deleteEnquiry } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('enquiries.deleteTitle'),
      message: t('enquiries.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation(buildEnquiryRemoval(records, enquiryId));
    navigation.goBack();
  });

  if (!enquiry) {
    return (
      <Screen title={t('enquiries.enquiry')}>
        <NotFoundState />
      </Screen>
    );
  }

  const { customerId } = enquiry;
  const customer = records.get('customer', customerId);
  const booking = records.get('booking', bookingId);
  const canWrite = can('enquiry.write');
  const deleteItem = can('booking.delete') && {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    destructive: true,
    onPress: deleteEnquiry,
  };

  return (
    <Screen
      refreshable
      title={customer?.name}
      subtitle={customer?.phone && formatPhone(customer.phone)}
      actions={
        <>
          {canWrite && (
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('EnquiryForm', { enquiryId })}
            />
          )}
          <OverflowMenu items={[deleteItem]} />
        </>
      }
      footer={
        canConvert && (
          <Button
            label={t('enquiries.convertToBooking')}
            onPress={() => navigation.navigate('BookingForm', { enquiryId })}
          />
        )
      }
    >
      <EnquirySummary enquiry={enquiry} />
      <ContactTiles customer={customer}>
        <ActionTile
          icon="account-outline"
          label={t('customers.customer')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      </ContactTiles>
      {canWrite && !bookingId && isEnquiryOpen(enquiry) && (
        <ListCard>
          <QuotationRow enquiry={enquiry} />
        </ListCard>
      )}
      {canWrite && !bookingId && <EnquiryProgress enquiry={enquiry} />}
      {booking && (
        <>
          <SectionHeader title={t('enquiries.booking')} />
          <ListCard>
            <BookingRow booking={booking} />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
