import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { ListCard } from './Card';
import { Row, Stack } from './Layout';

/** The outline of a list that is loading. */
export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.track };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {range(rowCount).map((rowIndex) => (
          <Row key={rowIndex} gap="md" style={styles.row}>
            <View style={[styles.tile, fill]} />
            <Stack grow gap="sm">
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </Stack>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.input },
  title: { width: '70%', height: 12, borderRadius: 6 },
  subtitle: { width: '45%', height: 10, borderRadius: 5 },
});
