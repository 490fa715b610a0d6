import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { RecentNet } from '../../domain/venue';
import { useColors } from '../../hooks/useTheme';

const PLOT_HEIGHT = 56;
const MAX_COLUMN_WIDTH = 64;
/** BarChart keeps this space for its axes even when they have no labels. */
const AXIS_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
/** Keeps a net near zero visible. */
const MIN_BAR_HEIGHT = 2;
const EARLIER_BAR_OPACITY = 0.45;

/** One bar for each net, with the latest at the right edge. A loss extends below the others' base. */
export function NetsChart({ nets }: { nets: RecentNet[] }) {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const amountsCents = nets.map(({ netCents }) => netCents);

  function renderBar({ bar }: BarChartRenderBarProps<RecentNet>) {
    return (
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={Math.max(bar.height, MIN_BAR_HEIGHT)}
        rx={3}
        fill={bar.value < 0 ? colors.danger : colors.primary}
        opacity={bar.dataIndex === nets.length - 1 ? 1 : EARLIER_BAR_OPACITY}
      />
    );
  }

  return (
    <View
      style={[styles.plot, { maxWidth: nets.length * MAX_COLUMN_WIDTH }]}
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <View aria-hidden style={styles.chart}>
          <BarChart
            data={nets}
            xKey="visitId"
            yKey="netCents"
            yDomain={[Math.min(0, ...amountsCents), Math.max(1, ...amountsCents)]}
            width={AXIS_PADDING.left + plotWidth + AXIS_PADDING.right}
            height={AXIS_PADDING.top + PLOT_HEIGHT + AXIS_PADDING.bottom}
            theme={{ background: 'transparent', plotBackground: 'transparent' }}
            barWidthRatio={0.94}
            showHorizontalGridLines={false}
            formatXLabel={() => ''}
            formatYLabel={() => ''}
            renderBar={renderBar}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { width: '100%', height: PLOT_HEIGHT, alignSelf: 'flex-end' },
  chart: { position: 'absolute', top: -AXIS_PADDING.top, left: -AXIS_PADDING.left, pointerEvents: 'none' },
});
