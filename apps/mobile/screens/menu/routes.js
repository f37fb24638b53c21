import { MenuScreen } from './MenuScreen';

export default [{ name: 'Menu', component: MenuScreen }];
