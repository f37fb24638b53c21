import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet over the whole screen, with a scrolling body and a `footer` above the keyboard.
 * It is hidden while another screen is in front. `onClose` may be async, and may leave it open.
 */
export function Sheet({ visible = true, ...panelProps }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsFocused();
  const isOpen = visible && isFocused;

  // Keys must not reach an input behind the sheet. This runs before the portal mounts its inputs.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  // A portal renders outside its screen, so the screen's navigation is passed through.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
