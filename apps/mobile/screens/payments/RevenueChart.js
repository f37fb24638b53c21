import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { formatMonthName, formatShortMonthName } from '../../lib/domain/dateFormat';
import { formatCompactAmount, formatRupees } from '../../lib/domain/money';
import { fontFamilies, spacing, useTheme } from '../../theme';

const CHART_HEIGHT = 150;
const MIN_BAR_HEIGHT = 3;

/** A bar for each of `months`. Tapping one selects its month. */
export function RevenueChart({ months, monthKey, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const amounts = months.map(({ revenuePaise }) => revenuePaise);
  const summary = months.map(
    (month) => `${formatMonthName(t, month.monthKey)} ${formatRupees(month.revenuePaise)}`,
  );

  function renderBar({ bar }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const fill = bar.raw.monthKey === monthKey ? colors.primary : colors.chartBar;
    return (
      <Rect
        x={bar.x}
        y={bar.y + bar.height - height}
        width={bar.width}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={fill}
      />
    );
  }

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={months}
          xKey="monthKey"
          yKey="revenuePaise"
          width={width}
          height={CHART_HEIGHT}
          yDomain={[Math.min(0, ...amounts), Math.max(1, ...amounts)]}
          barWidthRatio={0.85}
          showValuesOnTopOfBars
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          labelStrategy="show"
          formatXLabel={(_, index) => formatShortMonthName(t, months[index].monthKey)}
          formatYLabel={formatCompactAmount}
          renderBar={renderBar}
          interaction={{ mode: 'tap', onSelect: ({ raw }) => onSelect(raw.monthKey) }}
          tooltip={false}
          accessibilityLabel={t('payments.chartLabel', { summary: summary.join(', ') })}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            text: colors.text,
            mutedText: colors.secondaryText,
            typography: { fontFamily: fontFamilies.medium, axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
