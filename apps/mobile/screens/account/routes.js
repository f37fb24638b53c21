import { AccountDataScreen } from './AccountDataScreen';

export default [{ name: 'AccountData', component: AccountDataScreen }];
