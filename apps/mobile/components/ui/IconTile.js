import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';

/** A tinted square that holds an `icon`, or its children. */
export function IconTile({ icon, tone = 'primary', children }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      {children ?? <Icon name={icon} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    padding: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
