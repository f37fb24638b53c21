import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { SyncProgress } from './SyncProgress';
import { useBannerContent } from './useBannerContent';

/** Shows the sync state above `children`, behind the status bar, whenever it is not normal. */
export function SyncBanner({ children }) {
  const content = useBannerContent();
  const insets = useSafeAreaInsets();
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={styles.fill}>
      {content && <Banner {...content} topInset={insets.top} />}
      <SafeAreaInsetsContext value={content ? insetsBelowBanner : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

/** The banner is outside the navigator, so `navigation` is the container. */
function useCurrentRouteName() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation.getCurrentRoute()?.name);
}

function Banner({ icon, text, showsProgress, topInset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLink = useCurrentRouteName() !== 'SyncChanges';
  const status = (
    <>
      <Icon name={icon} size={18} color="onBanner" />
      <Text variant="captionStrong" color="onBanner" style={styles.fill}>
        {text}
      </Text>
    </>
  );
  return (
    <View aria-live="polite" style={{ paddingTop: topInset, backgroundColor: colors.banner }}>
      <StatusBar style="light" />
      {isLink ? (
        <Touchable onPress={() => navigation.navigate('SyncChanges')} style={styles.row}>
          {status}
          <Text variant="captionStrong" color="onBanner">
            {t('common.view')}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.row}>{status}</View>
      )}
      {showsProgress && <SyncProgress color="accent" trackColor="banner" height={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
