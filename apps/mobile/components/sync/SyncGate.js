import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getErrorKey } from '../../lib/api/errors';
import { useActions, useAppStore } from '../../store/hooks';
import { spacing, useTheme } from '../../theme';
import { useSignOut } from '../account/useSignOut';
import { Button, EmptyState, ErrorState, Skeleton } from '../ui';
import { SyncProgress } from './SyncProgress';

/** Shows `children` once the account's records are on the phone, and until then says why not. */
export function SyncGate({ children }) {
  const { colors } = useTheme();
  const isReady = useAppStore(({ sync }) => sync.isReady);
  if (isReady) return children;
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <WaitingState />
      </ScrollView>
    </SafeAreaView>
  );
}

function WaitingState() {
  const { t } = useTranslation();
  const { refresh, reloadStorage } = useActions();
  const { isLoaded, isOnline, isSyncing, error, storageError } = useAppStore(({ sync }) => sync);

  if (!isLoaded && !storageError) return <Skeleton rowCount={6} />;
  if (!isLoaded) {
    return (
      <ErrorState
        icon="database-alert-outline"
        title={t('sync.storage.title')}
        message={t('sync.storage.message')}
        onRetry={reloadStorage}
      >
        <SignOutButton />
      </ErrorState>
    );
  }
  if (!isSyncing && (error || !isOnline)) {
    const message =
      storageError?.code === 'storage_unreadable'
        ? t('sync.storage.recordsMessage')
        : t(getErrorKey(error ?? { code: 'offline' }));
    return (
      <ErrorState title={t('sync.firstSync.errorTitle')} message={message} onRetry={refresh}>
        <SignOutButton />
      </ErrorState>
    );
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('sync.firstSync.title')}
      message={storageError ? t(getErrorKey(storageError)) : t('sync.firstSync.message')}
    >
      <View style={styles.progress}>
        <SyncProgress />
      </View>
    </EmptyState>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button variant="text" label={t('auth.signOut')} onPress={signOut} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  progress: { width: 220 },
});
