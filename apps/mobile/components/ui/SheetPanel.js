import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../../theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

/** The backdrop and panel of an open `Sheet`. `fullHeight` suits content whose height changes. */
export function SheetPanel({ title, subtitle, accessory, footer, fullHeight, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss, []);

  async function handleSwipeClose() {
    await onClose();
    // The sheet is still mounted only if onClose declined to close it.
    sheetRef.current?.expand();
  }

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View style={[styles.container, { marginTop: insets.top + spacing.xl }]}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableDynamicSizing={!fullHeight}
            snapPoints={fullHeight ? FULL_HEIGHT : undefined}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={handleSwipeClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.body, !footer && { paddingBottom: spacing.lg + insets.bottom }]}>
                <Row gap="xs" align="flex-start" style={styles.header}>
                  <View style={styles.titles}>
                    <Text role="heading" variant="title">
                      {title}
                    </Text>
                    {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
                    {accessory}
                  </View>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const FULL_HEIGHT = ['100%'];

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.chipOutline }]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { width: 40, height: 4, alignSelf: 'center', marginTop: 10, borderRadius: 2 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { marginRight: -spacing.md },
  titles: { flex: 1, gap: 2, paddingTop: 10 },
});
