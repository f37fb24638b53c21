import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SyncGate } from '../components/sync/SyncGate';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { useAppStore } from '../store/hooks';
import { MainNavigator } from './MainNavigator';

const Stack = createNativeStackNavigator();

/** Chooses between Sign in, Setup and the member's screens. */
export function RootNavigator() {
  const sessionStatus = useAppStore((state) => state.sessionStatus);
  const accountId = useAppStore((state) => state.session?.accountId);

  if (sessionStatus === 'loading') return null;
  if (sessionStatus === 'signedOut') return <SingleScreen name="SignIn" component={SignInScreen} />;
  if (sessionStatus === 'signedIn' && !accountId) {
    return <SingleScreen name="Setup" component={SetupScreen} />;
  }
  return (
    <SyncGate key={accountId}>
      <MainNavigator />
    </SyncGate>
  );
}

function SingleScreen({ name, component }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={component} />
    </Stack.Navigator>
  );
}
