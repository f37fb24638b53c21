import { EnquiriesScreen } from './EnquiriesScreen';
import { EnquiryDetailScreen } from './EnquiryDetailScreen';
import { EnquiryFormScreen } from './EnquiryFormScreen';

const READ_PERMISSIONS = ['enquiry.write', 'reports.read'];

export default [
  { name: 'Enquiries', component: EnquiriesScreen, requires: READ_PERMISSIONS },
  { name: 'EnquiryDetail', component: EnquiryDetailScreen, requires: READ_PERMISSIONS },
  { name: 'EnquiryForm', component: EnquiryFormScreen, requires: ['enquiry.write'] },
];
