import { CateringOrderScreen } from './CateringOrderScreen';

export default [
  {
    name: 'CateringOrder',
    component: CateringOrderScreen,
    requires: ['booking.write', 'booking.confirm'],
  },
];
