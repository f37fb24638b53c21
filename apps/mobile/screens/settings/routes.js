import { DevicesScreen } from './DevicesScreen';
import { SettingsScreen } from './SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Devices', component: DevicesScreen },
];
