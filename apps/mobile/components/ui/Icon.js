import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColor } from './useColor';

/** A decorative icon. `color` names a tone or a theme colour. */
export function Icon({ name, size = 22, color = 'secondaryText' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColor(color)} />;
}
