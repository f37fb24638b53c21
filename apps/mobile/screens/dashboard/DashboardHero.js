import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoneyVenueIds } from '../../components/billing/useMoneyVenueIds';
import { IconButton, Row, Stack, Stat, Text, Touchable, useIsNarrow } from '../../components/ui';
import { VenuePicker } from '../../components/venues';
import { formatLongDate } from '../../lib/domain/dateFormat';
import { getMonthKey } from '../../lib/domain/dates';
import { formatRupees } from '../../lib/domain/money';
import { selectDuesPaise } from '../../store/dues';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectCollectedPaise } from '../../store/payments';
import { sizes, spacing, useTheme } from '../../theme';

/** The navy panel: today's date, the venue picker, and the money that the member may see. */
export function DashboardHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const venueIds = useMoneyVenueIds();

  return (
    <Stack style={styles.hero}>
      <Row gap="xs">
        <Stack grow gap="xs">
          <Text variant="caption" color="onHeroSecondary">
            {formatLongDate(t, today)}
          </Text>
          <VenuePicker variant="hero" />
        </Stack>
        <IconButton
          icon="calendar-search"
          color="onHero"
          label={t('dateFinder.title')}
          onPress={() => navigation.navigate('DateFinder')}
        />
        <IconButton
          icon="magnify"
          color="onHero"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </Row>
      {can('payment.read') && (
        <View style={styles.amountsFrame}>
          <View style={styles.amounts}>
            {can('reports.read') && (
              <MoneyTile
                list="received"
                color="onHero"
                label={t('dashboard.collected')}
                amountPaise={selectCollectedPaise(records, venueIds, getMonthKey(today))}
              />
            )}
            <MoneyTile
              list="dues"
              color="accent"
              label={t('dashboard.dues')}
              amountPaise={selectDuesPaise(records, venueIds)}
            />
          </View>
        </View>
      )}
    </Stack>
  );
}

function MoneyTile({ list, color, label, amountPaise }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      onPress={() => navigation.navigate('Payments', { list })}
      style={[styles.tile, { borderColor: colors.heroDivider }]}
    >
      <Stat
        variant={isNarrow ? 'title' : 'headline'}
        color={color}
        labelColor="onHeroSecondary"
        label={label}
        value={formatRupees(amountPaise)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.lg,
  },
  // Each tile has a divider on its left. The frame clips that of a tile that starts a line.
  amountsFrame: { overflow: 'hidden' },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginLeft: -(spacing.md + 1),
  },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
  },
});
