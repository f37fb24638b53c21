import { ENQUIRY_READ_PERMISSIONS } from '../../lib/domain/enquiries';
import { EnquiriesScreen } from './EnquiriesScreen';
import { EnquiryDetailScreen } from './EnquiryDetailScreen';
import { EnquiryFormScreen } from './EnquiryFormScreen';

export default [
  { name: 'Enquiries', component: EnquiriesScreen, requires: ENQUIRY_READ_PERMISSIONS },
  { name: 'EnquiryDetail', component: EnquiryDetailScreen, requires: ENQUIRY_READ_PERMISSIONS },
  { name: 'EnquiryForm', component: EnquiryFormScreen, requires: ['enquiry.write'] },
];
