import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Divider, Stack } from './Layout';
import { BottomPaddingContext } from './screenContexts';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

const getId = (item) => item.id;
const getNoSectionTitle = () => '';

/**
 * A virtualised list with pull to refresh. `grouped` draws the rows inside one card; otherwise each
 * row is its own card. A section starts wherever `getSectionTitle(item)` changes.
 */
export function List({
  data,
  renderItem,
  grouped,
  getSectionTitle = getNoSectionTitle,
  header,
  footer,
  empty,
  onRefresh,
  ...flashListProps
}) {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);

  function renderRow({ item, index }) {
    const title = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(data[index - 1]) !== title;
    const isLast = index === data.length - 1 || getSectionTitle(data[index + 1]) !== title;
    const row = renderItem({ item, index });
    return (
      <Stack style={(isLast || !grouped) && styles.spaced}>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        {grouped ? (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {row}
          </GroupedRow>
        ) : (
          row
        )}
      </Stack>
    );
  }

  return (
    <VirtualList
      data={data}
      renderItem={renderRow}
      keyExtractor={getId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={empty}
      {...flashListProps}
    />
  );
}

function GroupedRow({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      style={[
        styles.groupedRow,
        surface,
        isFirst && styles.first,
        isLast ? styles.last : styles.overlapping,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  groupedRow: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // FlashList may place the next row a point too low, which would show the page between them.
  overlapping: { paddingBottom: 1, marginBottom: -1 },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
