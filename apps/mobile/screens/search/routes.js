import { SearchScreen } from './SearchScreen';

export default [{ name: 'Search', component: SearchScreen }];
