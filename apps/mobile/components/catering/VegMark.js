import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The food-safety mark: a green circle for veg, and a red triangle for non-veg. */
export function VegMark({ isVeg }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const color = tones[isVeg ? 'success' : 'danger'].foreground;
  return (
    <View accessible role="img" aria-label={isVeg ? t('menu.veg') : t('menu.nonVeg')}>
      <Svg width={16} height={16}>
        <Rect
          x={1}
          y={1}
          width={14}
          height={14}
          rx={2}
          stroke={color}
          strokeWidth={1.5}
          fill="none"
        />
        {isVeg ? (
          <Circle cx={8} cy={8} r={3.6} fill={color} />
        ) : (
          <Path d="M8 4l4 7.5H4z" fill={color} />
        )}
      </Svg>
    </View>
  );
}
