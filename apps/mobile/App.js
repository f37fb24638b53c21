import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from './components/language/LanguageProvider';
import { BaseLayer, ConfirmProvider, RefreshContext } from './components/ui';
import { ServicesContext } from './lib/services/ServicesContext';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { PreferenceProvider } from './store/preferences';
import { StoreProvider } from './store/StoreProvider';
import { darkTheme, lightTheme } from './theme';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** The app on a `store` and its services. `children` render below it, inside its providers. */
export function App({ store, initialNavigationState, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <DataProviders store={store}>
            <NavigationProvider theme={theme} initialState={initialNavigationState}>
              <InterfaceProviders theme={theme}>
                <BaseLayer>
                  <RootNavigator />
                </BaseLayer>
                {children}
              </InterfaceProviders>
            </NavigationProvider>
          </DataProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ store, children }) {
  const { services, actions } = store.getState();
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <RefreshContext value={actions.refresh}>
          <PreferenceProvider storage={services.storage}>
            <LanguageProvider>{children}</LanguageProvider>
          </PreferenceProvider>
        </RefreshContext>
      </StoreProvider>
    </ServicesContext>
  );
}

// Sheets render in the inner portal host, so that they can ask questions and their errors are caught.
function InterfaceProviders({ theme, children }) {
  return (
    <PaperProvider theme={theme}>
      <ErrorBoundary leading="none">
        <ConfirmProvider>
          <Portal.Host>{children}</Portal.Host>
        </ConfirmProvider>
      </ErrorBoundary>
    </PaperProvider>
  );
}
