import { MoveDatesScreen } from './MoveDatesScreen';

export default [{ name: 'MoveDates', component: MoveDatesScreen, requires: ['booking.write'] }];
