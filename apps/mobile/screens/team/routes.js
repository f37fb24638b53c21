import { MemberFormScreen } from './MemberFormScreen';
import { RolePermissionsScreen } from './RolePermissionsScreen';
import { TeamScreen } from './TeamScreen';

const OWNER_ONLY = [];

export default [
  { name: 'Team', component: TeamScreen, requires: OWNER_ONLY },
  { name: 'MemberForm', component: MemberFormScreen, requires: OWNER_ONLY },
  { name: 'RolePermissions', component: RolePermissionsScreen, requires: OWNER_ONLY },
];
