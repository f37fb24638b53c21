import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildGarlandShapes, GARLAND_HEIGHT, SWAG_WIDTH } from '../../theme/garland';

/** The marigold garland, centred in `width` points. */
export function Garland({ width, swagCount = Math.ceil(width / SWAG_WIDTH) }) {
  const { flowers, leaves } = buildGarlandShapes(swagCount);
  const left = (swagCount * SWAG_WIDTH - width) / 2;
  return (
    <View aria-hidden>
      <Svg width={width} height={GARLAND_HEIGHT} viewBox={`${left} 0 ${width} ${GARLAND_HEIGHT}`}>
        {leaves.map((leaf) => (
          <Path key={leaf.d} {...leaf} />
        ))}
        {flowers.map((flower) => (
          <Circle key={flower.cx} {...flower} />
        ))}
      </Svg>
    </View>
  );
}
