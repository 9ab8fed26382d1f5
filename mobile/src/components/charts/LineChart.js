// Values over time, placed by when they were taken, with dashed threshold lines.
import dayjs from 'dayjs';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { colors, space, type } from '../../config/theme';
import { dateOf, formatDate } from '../../i18n/format';
import { studioTime } from '../../store/studioClock';
import { Stack } from '../common';
import { ChartLegend, THRESHOLD_LOOK } from './ChartLegend';
import { ChartLine, LINE_LOOKS } from './ChartLine';
import { dayTicks, linearScale, timeSpan, valueTicks } from './geometry';

const HEIGHT = 200;
const MARGIN = { top: space.sm, right: space.lg, bottom: space.lg, left: space.xl };
const DATE_WIDTH = 60;
const LABEL = {
  fill: colors.muted,
  fontSize: type.caption.fontSize,
  fontFamily: type.caption.fontFamily,
};

const millis = moment => new Date(moment).getTime();
// The axis runs by the studio's wall clock, on which every day is 24 hours long.
const onAxis = moment => studioTime(moment).valueOf();
const midnightBefore = place => dayjs.utc(place).startOf('day').valueOf();

function describeSeries({ name, points }) {
  const values = points.map(({ value }) => value);
  return t('readings.chart.summary', {
    name,
    count: values.length,
    low: Math.min(...values),
    high: Math.max(...values),
    latest: values.at(-1),
    date: formatDate(dateOf(points.at(-1).at)),
  });
}

function Plot({ width, series, thresholds, from, to, covers = [] }) {
  const all = series.flatMap(({ points }) => points);
  const times = [...all.map(({ at }) => at), from, to].filter(Boolean).map(onAxis);
  const span = timeSpan(Math.min(...times), Math.max(...times));
  const ticks = valueTicks([...all.map(({ value }) => value), ...thresholds, ...covers]);
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const x = linearScale(span, [left + space.sm, right]);
  const y = linearScale([ticks[0], ticks.at(-1)], [bottom, MARGIN.top]);
  const across = value => ({ x1: left, x2: right, y1: y(value), y2: y(value) });
  const days = dayTicks(span[0], midnightBefore(span[1]), Math.floor((right - left) / DATE_WIDTH));

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map(value => (
        <G key={value}>
          <Line {...across(value)} stroke={colors.divider} />
          <SvgText {...LABEL} x={left - space.xs} y={y(value) + space.xs} textAnchor="end">
            {value}
          </SvgText>
        </G>
      ))}
      {days.map(day => {
        const at = Math.max(x(day), left);
        return (
          <G key={day}>
            <Line x1={at} x2={at} y1={bottom} y2={bottom + space.xs} stroke={colors.outline} />
            <SvgText {...LABEL} x={at} y={HEIGHT - space.xs} textAnchor="middle">
              {dayjs.utc(day).format(t('common.formats.day'))}
            </SvgText>
          </G>
        );
      })}
      {thresholds.map(value => (
        <Line key={value} {...across(value)} {...THRESHOLD_LOOK} />
      ))}
      {series.map(({ name, points }, index) => (
        <ChartLine
          key={name}
          look={LINE_LOOKS[index]}
          points={points.map(({ at, value, isFlagged }) => ({
            x: x(onAxis(at)),
            y: y(value),
            isFlagged,
          }))}
        />
      ))}
    </Svg>
  );
}

/**
 * `series` is one or two {name, points: [{at, value, isFlagged?}]}, each with a point at least.
 * `thresholds` are numbers. The axes hold every point, the times `from` and `to` (ISO or ms),
 * and the values in `covers`, which keep small changes from looking large.
 */
export function LineChart({ series, thresholds = [], ...axes }) {
  const [width, setWidth] = useState(0);
  const ordered = series.map(({ name, points }) => ({
    name,
    points: sortBy(
      points.map(point => ({ ...point, at: millis(point.at) })),
      'at',
    ),
  }));
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={ordered.map(describeSeries).join(' ')}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setWidth(nativeEvent.layout.width)
        }
        style={styles.plot}
      >
        {width > 0 && <Plot width={width} series={ordered} thresholds={thresholds} {...axes} />}
      </View>
      <ChartLegend series={series} thresholds={thresholds} />
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT, overflow: 'hidden' } });
