import { BlockDatesScreen } from './BlockDatesScreen';
import { BookingsScreen } from './BookingsScreen';
import { BookingDetailScreen } from './detail/BookingDetailScreen';
import { BookingFormScreen } from './form/BookingFormScreen';
import { ResolveBookingScreen } from './form/ResolveBookingScreen';
import { BookingHistoryScreen } from './history/BookingHistoryScreen';

export default [
  { name: 'Bookings', component: BookingsScreen },
  { name: 'BookingDetail', component: BookingDetailScreen },
  { name: 'BookingForm', component: BookingFormScreen, requires: ['booking.write'] },
  { name: 'ResolveBooking', component: ResolveBookingScreen, requires: ['booking.write'] },
  { name: 'BookingHistory', component: BookingHistoryScreen },
  { name: 'BlockDates', component: BlockDatesScreen, requires: ['booking.confirm'] },
];
