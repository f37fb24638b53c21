import { MoreScreen } from './MoreScreen';

export default [{ name: 'More', component: MoreScreen }];
