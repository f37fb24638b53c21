import { ReportsScreen } from './ReportsScreen';

export default [{ name: 'Reports', component: ReportsScreen, requires: ['reports.read'] }];
