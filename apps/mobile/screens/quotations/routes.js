import { QuotationScreen } from './QuotationScreen';

export default [{ name: 'Quotation', component: QuotationScreen, requires: ['enquiry.write'] }];
