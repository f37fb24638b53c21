import { CloseEventScreen } from './CloseEventScreen';
import { UnbilledEventsScreen } from './UnbilledEventsScreen';

export default [
  {
    name: 'CloseEvent',
    component: CloseEventScreen,
    requires: ['booking.confirm', 'invoice.issue'],
  },
  { name: 'UnbilledEvents', component: UnbilledEventsScreen, requires: ['invoice.issue'] },
];
