import { useAppStore } from '../store/hooks';
import { DevMenu } from './DevMenu';
import { useDevStore } from './devStore';
import { ExternalActionSheet } from './ExternalActionSheet';
import { FakeSnackbar } from './FakeSnackbar';
import { TestLogins } from './TestLogins';

/** Everything that the dev entry point draws on top of the app. */
export function DevTools() {
  const sessionStatus = useAppStore((state) => state.sessionStatus);
  const areToolsVisible = useDevStore((state) => state.areToolsVisible);
  return (
    <>
      {areToolsVisible && sessionStatus === 'signedOut' && <TestLogins />}
      {areToolsVisible && sessionStatus === 'signedIn' && <DevMenu />}
      <ExternalActionSheet />
      <FakeSnackbar />
    </>
  );
}
