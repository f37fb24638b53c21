import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';
import { Footer } from './Footer';
import { BottomPaddingContext } from './screenContexts';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const MIN_HEIGHT_FOR_FIXED_HERO = 700;

/**
 * The frame of every screen: safe areas, title bar, scrolling body, and a `footer` that stays above
 * the keyboard. `hero` replaces the title bar with a navy panel, and `toolbar` stays under either.
 * Set `scroll={false}` around a `List`.
 */
export function Screen({
  hero,
  toolbar,
  footer,
  floatingButton,
  scroll = true,
  refreshable,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomMargin = spacing.lg + (footer ? 0 : bottomInset);
  const bottomPadding = bottomMargin + (floatingButton ? sizes.control + spacing.lg : 0);
  const { height, fontScale } = useWindowDimensions();
  const isHeroScrolling = scroll && height / fontScale < MIN_HEIGHT_FOR_FIXED_HERO;
  const heroPanel = hero && (
    <View style={[styles.hero, { backgroundColor: colors.hero }]}>{hero}</View>
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hero && isFocused ? <StatusBar style="light" /> : null}
      <View style={[{ height: insets.top }, hero && { backgroundColor: colors.hero }]} />
      {hero ? (
        !isHeroScrolling && heroPanel
      ) : (
        <ScreenHeader leading={isTab ? 'none' : 'back'} {...headerProps} />
      )}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.fill}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable || onRefresh ? refreshControl : undefined}
            contentContainerStyle={styles.scrollContent}
          >
            {isHeroScrolling && heroPanel}
            <View style={[styles.body, hero && styles.belowHero, { paddingBottom: bottomPadding }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <BottomPaddingContext value={bottomPadding}>{children}</BottomPaddingContext>
        )}
        {floatingButton ? (
          <View style={[styles.floating, { bottom: bottomMargin }]}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer
            bottomInset={bottomInset}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 2 },
  belowHero: { paddingTop: spacing.md },
  floating: { position: 'absolute', right: spacing.lg, maxWidth: '90%' },
});
