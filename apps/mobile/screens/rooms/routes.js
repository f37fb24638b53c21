import { ResolveRoomScreen } from './ResolveRoomScreen';
import { RoomAssignmentFormScreen } from './RoomAssignmentFormScreen';
import { RoomInventoryScreen } from './RoomInventoryScreen';
import { RoomsScreen } from './RoomsScreen';

export default [
  { name: 'Rooms', component: RoomsScreen },
  { name: 'RoomInventory', component: RoomInventoryScreen, requires: ['catalog.write'] },
  { name: 'RoomAssignmentForm', component: RoomAssignmentFormScreen, requires: ['booking.write'] },
  { name: 'ResolveRoom', component: ResolveRoomScreen },
];
