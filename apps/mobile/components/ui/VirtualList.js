import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const RowCountContext = createContext(null);

/** A `FlashList` whose `data` may shrink at any time. */
export function VirtualList(flashListProps) {
  const rowCount = flashListProps.data.length;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList tabIndex={0} CellRendererComponent={Cell} {...flashListProps} />
    </RowCountContext>
  );
}

// FlashList 2.0.2 throws on a layout event that arrives after its row was removed.
function Cell({ index, onLayout, ...viewProps }) {
  const rowCountRef = useContext(RowCountContext);
  function handleLayout(event) {
    if (index < rowCountRef.current) onLayout(event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}
