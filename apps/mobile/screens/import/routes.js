import { ImportScreen } from './ImportScreen';

export default [{ name: 'Import', component: ImportScreen }];
