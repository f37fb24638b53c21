import { SheetScreen } from './SheetScreen';

export default [
  { name: 'KitchenSheet', component: SheetScreen },
  { name: 'EventSheet', component: SheetScreen },
];
