import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';
import { RefreshContext } from './screenContexts';

/**
 * Builds a scroll view's `refreshControl`, which spins until the refresh settles.
 * @param {() => Promise<unknown>} [onRefresh] Replaces the default refresh, a sync.
 * @returns {import('react').ReactElement} The control.
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const defaultRefresh = useContext(RefreshContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await (onRefresh ?? defaultRefresh)();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
