import { PackageFormScreen } from './PackageFormScreen';
import { PackagesScreen } from './PackagesScreen';

export default [
  { name: 'Packages', component: PackagesScreen },
  { name: 'PackageForm', component: PackageFormScreen, requires: ['catalog.write'] },
];
