import { HelpScreen } from './HelpScreen';

export default [{ name: 'Help', component: HelpScreen }];
