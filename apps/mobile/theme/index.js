export { useTheme } from 'react-native-paper';

export { radii, sizes, SNACKBAR_MARGIN, spacing } from './metrics';
export { darkTheme, lightTheme } from './themes';
export { fontFamilies, textStyles } from './typography';
