import { screen } from '@testing-library/react-native';

import { buildEnquiry } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, pickDateTime, press, renderApp } from '../../test/renderApp';

const hall = buildHall();
const enquiry = buildEnquiry({
  venueId: hall.venue.id,
  customerId: hall.customer.id,
  followUpOn: '2026-11-29',
});
const records = { ...hall.records, enquiry: [enquiry] };
const now = '2026-12-01T06:00:00Z';

const getEnquiry = (store) => store.getState().records.get('enquiry', enquiry.id);
const renderDetail = () =>
  renderApp({ records, now, route: 'EnquiryDetail', params: { enquiryId: enquiry.id } });

test('says how late a follow-up is', async () => {
  await renderApp({ records, now, route: 'Enquiries' });

  expect(await screen.findByText('Follow-up 2 days late')).toBeTruthy();
});

test('dials the customer from the list', async () => {
  const { services } = await renderApp({ records, route: 'Enquiries' });

  await press('Call Anil Kulkarni');

  expect(services.linking.openUrl).toHaveBeenCalledWith('tel:+919000000101');
});

test('offers an accountant neither Add nor Convert', async () => {
  await renderApp({ records, role: 'accountant', route: 'Enquiries' });

  await screen.findByText('Anil Kulkarni');
  expect(screen.queryByRole('button', { name: /Add enquiry|Convert/ })).toBeNull();
});

test('changes the stage in one tap', async () => {
  const { store } = await renderDetail();

  await press('Site visit', 'radio');

  expect(getEnquiry(store).stage).toBe('site_visit');
});

test('stores the reason with a lost enquiry', async () => {
  const { store } = await renderDetail();

  await press('Lost', 'radio');
  await press('Price too high', 'radio');
  await press('Mark as lost');

  expect(getEnquiry(store)).toMatchObject({ stage: 'lost', lostReason: 'Price too high' });
});

test('leaves the enquiry open when its booking form is closed unsaved', async () => {
  const { store } = await renderDetail();

  await press('Convert to booking');
  await press('Close');

  expect(getEnquiry(store)).toMatchObject({ stage: 'new', bookingId: null });
});

test('reuses the saved customer of a returning number', async () => {
  const { store } = await renderApp({ records: hall.records, route: 'EnquiryForm' });

  await fill('Mobile number', '090000 00101');
  await press(/Anil Kulkarni/);
  await press('Save enquiry');

  expect(store.getState().records.list('enquiry')).toMatchObject([
    { customerId: hall.customer.id },
  ]);
});

test('shows which slots of the event date are free', async () => {
  await renderApp({
    records: { ...hall.records, booking: [hall.buildBooking()] },
    route: 'EnquiryForm',
  });

  await pickDateTime('Event date', '2040-12-12');

  expect(screen.getAllByText(/ is free$/).map(({ children }) => children.join(''))).toEqual([
    'Morning is free',
  ]);
});

test('tells an accountant why an enquiry was lost', async () => {
  const lostEnquiry = { ...enquiry, stage: 'lost', lostReason: 'No parking' };

  await renderApp({
    records: { ...hall.records, enquiry: [lostEnquiry] },
    role: 'accountant',
    route: 'EnquiryDetail',
    params: { enquiryId: enquiry.id },
  });

  expect(screen.getByText('No parking')).toBeOnTheScreen();
});

test('warns about an event date in the past', async () => {
  await renderApp({ records: hall.records, now, route: 'EnquiryForm' });

  await pickDateTime('Event date', '2026-11-30');

  expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
});

test('warns about more guests than the venue holds', async () => {
  await renderApp({ records: buildHall({ capacity: 400 }).records, route: 'EnquiryForm' });

  await fill('Guests', '401');

  expect(screen.getByText('Shubham Hall fits up to 400 guests.')).toBeOnTheScreen();
});
