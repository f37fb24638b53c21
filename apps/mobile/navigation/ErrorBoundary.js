import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../components/ui';

/**
 * Replaces content that threw with a recovery screen; React logs the error. Around a route, the
 * rest of the app goes on. `screenProps` are passed to that screen.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children, ...screenProps } = this.props;
    if (!this.state.hasError) return children;
    return <RecoveryScreen {...screenProps} onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRetry, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen {...screenProps}>
      <ErrorState
        icon="restart-alert"
        message={t('common.states.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
