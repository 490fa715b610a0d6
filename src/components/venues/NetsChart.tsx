import Svg, { Line, Rect } from 'react-native-svg';

import type { RecentNet } from '../../domain/venue';
import { useColors } from '../../hooks/useTheme';

const PLOT_HEIGHT = 52;
/** Also the padding above and below the plot, so that a net near zero stays visible. */
const MIN_BAR_HEIGHT = 2;
const BAR_GAP_PCT = 2;
/** Fewer bars leave the left of the plot empty, instead of becoming wider than they are high. */
const MIN_COLUMN_COUNT = 6;
const EARLIER_BAR_OPACITY = 0.45;

/** One bar for each net, with the latest at the right edge. A loss extends below the zero line. */
export function NetsChart({ nets }: { nets: RecentNet[] }) {
  const colors = useColors();
  const amountsCents = nets.map(({ netCents }) => netCents);
  const maxCents = Math.max(1, ...amountsCents);
  const minCents = Math.min(0, ...amountsCents);
  const scale = PLOT_HEIGHT / (maxCents - minCents);
  const zeroY = MIN_BAR_HEIGHT + maxCents * scale;
  const columnCount = Math.max(nets.length, MIN_COLUMN_COUNT);
  const columnWidthPct = (100 + BAR_GAP_PCT) / columnCount;

  return (
    <Svg width="100%" height={PLOT_HEIGHT + 2 * MIN_BAR_HEIGHT}>
      {minCents < 0 && <Line x1={0} x2="100%" y1={zeroY} y2={zeroY} stroke={colors.border} />}
      {nets.map(({ visitId, netCents }, index) => {
        const height = Math.max(Math.abs(netCents) * scale, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={visitId}
            x={`${(columnCount - nets.length + index) * columnWidthPct}%`}
            y={netCents < 0 ? zeroY : zeroY - height}
            width={`${columnWidthPct - BAR_GAP_PCT}%`}
            height={height}
            rx={3}
            fill={netCents < 0 ? colors.danger : colors.primary}
            opacity={index === nets.length - 1 ? 1 : EARLIER_BAR_OPACITY}
          />
        );
      })}
    </Svg>
  );
}
