import { useEffect, useEffectEvent, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, from back to front. */
const useLayerStore = create(() => ({ ids: [] }));

// Android has no modal views, and on iOS one hides only its siblings, of which a portal has none.
function CoverableView({ isCovered, ...viewProps }) {
  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}

/** The app's screens, which a screen reader skips while a `ModalLayer` is open. */
export function BaseLayer({ children }) {
  const isCovered = useLayerStore(({ ids }) => ids.length > 0);
  return (
    <CoverableView isCovered={isCovered} style={styles.base}>
      {children}
    </CoverableView>
  );
}

/** Fills a portal. A screen reader announces `title`, and reads only the frontmost layer. */
export function ModalLayer({ title, onClose, ...viewProps }) {
  const layerId = useId();
  const isCovered = useLayerStore(({ ids }) => ids.slice(0, -1).includes(layerId));
  const announceTitle = useEffectEvent(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  });

  useEffect(() => {
    useLayerStore.setState(({ ids }) => ({ ids: [...ids, layerId] }));
    announceTitle();
    return () => useLayerStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== layerId) }));
  }, [layerId]);

  return (
    <CoverableView
      {...viewProps}
      isCovered={isCovered}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  base: { flex: 1 },
});
