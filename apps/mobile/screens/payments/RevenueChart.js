import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { formatMonthName, formatShortMonthName } from '../../lib/domain/dateFormat';
import { formatCompactAmount, formatRupees } from '../../lib/domain/money';
import { fontFamilies, spacing, useTheme } from '../../theme';

const CHART_HEIGHT = 150;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const LABEL_SIZE = 12;

/** A bar for each of `months`. Tapping one selects its month. */
export function RevenueChart({ months, monthKey, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const amounts = months.map(({ revenuePaise }) => revenuePaise);
  const summary = months.map(
    (month) => `${formatMonthName(t, month.monthKey)} ${formatRupees(month.revenuePaise)}`,
  );

  function renderBar({ bar: { x, y, width: barWidth, height: barHeight, raw } }) {
    const height = Math.max(barHeight, MIN_BAR_HEIGHT);
    const top = y + barHeight - height;
    const isSelected = raw.monthKey === monthKey;
    return (
      <G>
        <Rect
          x={x}
          y={top}
          width={barWidth}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isSelected ? colors.primary : colors.chartBar}
        />
        <SvgText
          x={x + barWidth / 2}
          y={top - spacing.xs}
          textAnchor="middle"
          fontSize={LABEL_SIZE}
          fontFamily={fontFamilies.medium}
          fill={isSelected ? colors.text : colors.secondaryText}
        >
          {formatCompactAmount(raw.revenuePaise)}
        </SvgText>
      </G>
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
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          labelStrategy="show"
          formatXLabel={(_, index) => formatShortMonthName(t, months[index].monthKey)}
          // The chart reserves room for its axis labels even when they are hidden.
          formatYLabel={() => ''}
          renderBar={renderBar}
          interaction={{ mode: 'tap', onSelect: ({ raw }) => onSelect(raw.monthKey) }}
          tooltip={false}
          accessibilityLabel={t('payments.chartLabel', { summary: summary.join(', ') })}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            text: colors.text,
            mutedText: colors.secondaryText,
            typography: { fontFamily: fontFamilies.medium, axisLabelSize: LABEL_SIZE },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
