import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from '../lib/services/ServicesContext';
import { LINKING_CONFIG } from './linking';

const DOCUMENT_TITLE = { enabled: false };

/** The navigation container, with the app's links and colours. */
export function NavigationProvider({ theme, initialState, children }) {
  const { linking } = useServices();
  const linkingOptions = useMemo(
    () => ({
      prefixes: [linking.getUrlPrefix()],
      config: LINKING_CONFIG,
      // The default drops a link that takes over 150 ms to read, as it can on a slow phone.
      getInitialURL: linking.takeLaunchUrl,
    }),
    [linking],
  );
  const navigationTheme = useMemo(() => {
    const { primary, background, surface, text, outline } = theme.colors;
    const colors = {
      ...DefaultTheme.colors,
      primary,
      background,
      card: surface,
      text,
      border: outline,
    };
    return { ...DefaultTheme, dark: theme.dark, colors };
  }, [theme]);

  // navigationInChildEnabled lets any screen open a tab by the tab's own name.
  return (
    <NavigationContainer
      navigationInChildEnabled
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      linking={linkingOptions}
      theme={navigationTheme}
    >
      {children}
    </NavigationContainer>
  );
}
