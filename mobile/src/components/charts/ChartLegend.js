import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, sizes, space } from '../../config/theme';
import { Row, Text } from '../common';
import { isCrowded, LINE_LOOKS, PointMarker } from './ChartLine';

const CENTRE = sizes.iconSmall / 2;

export const THRESHOLD_LOOK = { stroke: colors.danger, strokeDasharray: '4 3' };

function Entry({ label, children }) {
  return (
    <Row gap="xs">
      <Svg width={sizes.iconSmall} height={sizes.iconSmall}>
        {children}
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ series, thresholds }) {
  const { t } = useTranslation();
  const hasBars = series.some(({ points }) => isCrowded(points));
  const hasFlags = !hasBars && series.some(({ points }) => points.some(point => point.isFlagged));
  return (
    <Row wraps gap="smd" aria-hidden style={styles.legend}>
      {series.map(({ name }, index) => (
        <Entry key={name} label={name}>
          <PointMarker x={CENTRE} y={CENTRE} look={LINE_LOOKS[index]} />
        </Entry>
      ))}
      {hasFlags && (
        <Entry label={t('readings.flagged')}>
          <PointMarker x={CENTRE} y={CENTRE} isFlagged />
        </Entry>
      )}
      {thresholds.length > 0 && (
        <Entry
          label={t('readings.chart.thresholds', {
            count: thresholds.length,
            values: thresholds.join(' / '),
          })}
        >
          <Line x2={sizes.iconSmall} y1={CENTRE} y2={CENTRE} {...THRESHOLD_LOOK} />
        </Entry>
      )}
      {hasBars && (
        <Text variant="caption" color="muted">
          {t('readings.chart.crowded')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: space.xs } });
