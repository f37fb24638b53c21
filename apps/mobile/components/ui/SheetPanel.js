import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../../theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { FocusedInputContext } from './screenContexts';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBackButton } from './useBackButton';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const HANDLE_HEIGHT = 14;
// When its container shrinks, the library ignores a move to position 0 and leaves the sheet out of
// view. That rules out '100%' and the library's dynamic sizing.
const FULL_HEIGHT = '99.9%';
// Leaves sideways drags to the chip rows that scroll.
const PAN_THRESHOLDS = [-10, 10];

/** The backdrop and panel of an open `Sheet`. `fullHeight` suits content whose height changes. */
export function SheetPanel({ footer, fullHeight, children, ...headerProps }) {
  const { title, onClose } = headerProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const { snapPoints, onContainerLayout, onContentLayout } = useSnapPoints(fullHeight);
  const { scrollProps, contentRef, setFocusedInput } = useFocusedInputScroll();
  useBackButton(onClose);

  async function handleSwipeClose() {
    await onClose();
    // The sheet is still mounted only if onClose declined to close it.
    sheetRef.current?.expand();
  }

  return (
    <ModalLayer role="dialog" aria-modal aria-label={title} title={title} onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View
          onLayout={onContainerLayout}
          style={[styles.container, { marginTop: insets.top + spacing.xl }]}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            activeOffsetY={PAN_THRESHOLDS}
            enablePanDownToClose
            enableDynamicSizing={false}
            snapPoints={snapPoints}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={handleSwipeClose}
          >
            <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
              <View
                ref={contentRef}
                onLayout={onContentLayout}
                style={[styles.body, !footer && { paddingBottom: spacing.lg + insets.bottom }]}
              >
                <SheetHeader {...headerProps} />
                <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/** Sizes the sheet to its content, or to its container when the content is taller. */
function useSnapPoints(fullHeight) {
  const [containerHeight, setContainerHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const sheetHeight = Math.ceil(contentHeight) + HANDLE_HEIGHT;
  const snapPoint = fullHeight || sheetHeight >= containerHeight ? FULL_HEIGHT : sheetHeight;
  return {
    snapPoints: useMemo(() => [snapPoint], [snapPoint]),
    onContainerLayout: (event) => setContainerHeight(event.nativeEvent.layout.height),
    onContentLayout: (event) => setContentHeight(event.nativeEvent.layout.height),
  };
}

function SheetHeader({ title, subtitle, accessory, onClose }) {
  const { t } = useTranslation();
  return (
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
  );
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.chipOutline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, marginTop: 4, borderRadius: 2 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { marginRight: -spacing.md },
  titles: { flex: 1, gap: 2, paddingTop: 10 },
});
