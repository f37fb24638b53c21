import { DashboardScreen } from './DashboardScreen';

export default [{ name: 'Home', component: DashboardScreen }];
