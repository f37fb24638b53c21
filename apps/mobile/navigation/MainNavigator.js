import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DocumentUploader } from '../components/billing/DocumentUploader';
import { SyncBanner } from '../components/sync/SyncBanner';
import { NotPermittedState, Screen } from '../components/ui';
import { usePermissions } from '../store/hooks';
import { ErrorBoundary } from './ErrorBoundary';
import { canOpenRoute, STACK_ROUTES, TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';
import { useReminders } from './useReminders';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
// A link without a query would otherwise leave `route.params` undefined.
const NO_PARAMS = {};

const renderInErrorBoundary = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

/** The screens of a member whose records have loaded. */
export function MainNavigator() {
  const permissions = usePermissions();
  return (
    <>
      <DocumentUploader />
      <SyncBanner>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderInErrorBoundary}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTES.map((route) => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              initialParams={NO_PARAMS}
              component={canOpenRoute(route, permissions) ? route.component : NotPermittedScreen}
            />
          ))}
        </Stack.Navigator>
      </SyncBanner>
    </>
  );
}

function TabNavigator() {
  const permissions = usePermissions();
  useReminders();
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderInErrorBoundary}
      tabBar={(barProps) => <TabBar {...barProps} />}
    >
      {TAB_ROUTES.filter((route) => canOpenRoute(route, permissions)).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function NotPermittedScreen() {
  return (
    <Screen>
      <NotPermittedState />
    </Screen>
  );
}
