import { SyncChangesScreen } from './SyncChangesScreen';

export default [{ name: 'SyncChanges', component: SyncChangesScreen }];
