import { DateFinderScreen } from './DateFinderScreen';

export default [{ name: 'DateFinder', component: DateFinderScreen }];
