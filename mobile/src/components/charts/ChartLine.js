// One series of a chart. A flag changes a marker's size and shape as well as its colour.
import { Circle, G, Path, Polyline } from 'react-native-svg';
import { colors } from '../../config/theme';
import { columnsOf } from './geometry';

const MAX_MARKERS = 60;

export const LINE_LOOKS = [
  { color: colors.primary, fill: colors.primary },
  { color: colors.outline, fill: colors.card },
];

export function PointMarker({ x, y, isFlagged, look }) {
  return isFlagged ? (
    <Path
      testID="chart-point"
      d={`M${x} ${y - 6}l6 6l-6 6l-6 -6z`}
      fill={colors.danger}
      stroke={colors.card}
    />
  ) : (
    <Circle
      testID="chart-point"
      cx={x}
      cy={y}
      r={3}
      fill={look.fill}
      stroke={look.color}
      strokeWidth={1.5}
    />
  );
}

export const isCrowded = points => points.length > MAX_MARKERS;

/** With more than MAX_MARKERS points, it draws their mean as a line and their range as bars. */
export function ChartLine({ points, look }) {
  const columns = isCrowded(points) && columnsOf(points);
  return (
    <G>
      {columns && (
        <Path
          d={columns.map(({ x, top, bottom }) => `M${x} ${top}V${bottom}`).join('')}
          stroke={look.color}
          strokeOpacity={0.35}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
      <Polyline
        points={(columns || points).map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={look.color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {!columns && points.map((point, index) => <PointMarker key={index} {...point} look={look} />)}
    </G>
  );
}
