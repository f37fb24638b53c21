import { selectOpenEnquiriesOnDate } from '../../store/enquiries';
import { useRecords } from '../../store/hooks';
import { EnquiryRow } from './EnquiryRow';

/** A row for each of a venue's open enquiries on `date`. */
export function DateEnquiryRows({ venueId, date, onOpen }) {
  return selectOpenEnquiriesOnDate(useRecords(), venueId, date).map((enquiry) => (
    <EnquiryRow key={enquiry.id} enquiry={enquiry} onOpen={onOpen} />
  ));
}
