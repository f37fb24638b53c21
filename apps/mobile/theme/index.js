export { useTheme } from 'react-native-paper';

export { radii, sizes, spacing } from './metrics';
export { darkTheme, lightTheme } from './themes';
export { fontFamilies, textStyles } from './typography';
