import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../billing/InvoiceRow';
import { PaymentRow } from '../billing/PaymentRow';
import { BookingRow } from '../bookings/BookingRow';
import { CustomerRow } from '../customers/CustomerRow';
import { EnquiryRow } from '../enquiries/EnquiryRow';
import { List } from '../ui';

const ROW_RENDERERS = {
  customer: (customer) => <CustomerRow customer={customer} />,
  booking: (booking) => <BookingRow booking={booking} />,
  enquiry: (enquiry) => <EnquiryRow enquiry={enquiry} />,
  invoice: (invoice) => <InvoiceRow invoice={invoice} />,
  payment: (payment) => <PaymentRow payment={payment} />,
};

/** One list with a section for each entity in `recordsByEntity`. Other props go to `List`. */
export function RecordList({ recordsByEntity, ...listProps }) {
  const { t } = useTranslation();
  const entries = Object.entries(recordsByEntity).flatMap(([entity, records]) =>
    records.map((record) => ({ id: record.id, entity, record })),
  );
  return (
    <List
      grouped
      data={entries}
      getItemType={({ entity }) => entity}
      getSectionTitle={({ entity }) => t(`search.groups.${entity}`)}
      renderItem={({ item }) => ROW_RENDERERS[item.entity](item.record)}
      {...listProps}
    />
  );
}
