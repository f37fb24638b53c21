import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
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

function Banner({ icon, text, showsProgress, topInset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View aria-live="polite" style={{ paddingTop: topInset, backgroundColor: colors.banner }}>
      <StatusBar style="light" />
      <Touchable onPress={() => navigation.navigate('SyncChanges')} style={styles.row}>
        <Icon name={icon} size={18} color="onBanner" />
        <Text variant="captionStrong" color="onBanner" style={styles.fill}>
          {text}
        </Text>
        <Text variant="captionStrong" color="onBanner">
          {t('common.view')}
        </Text>
      </Touchable>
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
