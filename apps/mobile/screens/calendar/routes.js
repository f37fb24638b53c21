import { AuspiciousDatesScreen } from './AuspiciousDatesScreen';
import { CalendarScreen } from './CalendarScreen';

export default [
  { name: 'Calendar', component: CalendarScreen },
  { name: 'AuspiciousDates', component: AuspiciousDatesScreen },
];
