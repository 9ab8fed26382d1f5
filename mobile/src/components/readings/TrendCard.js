// The latest reading of a kind, over the chart of a period.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_DAYS } from 'rules/schemas/readings.js';
import { CROSSES_THRESHOLD, THRESHOLDS, VITALS_OF } from 'rules/vitals.js';
import { FIRST_CHART_DAYS, useTrend } from '../../hooks/readings/useReadings';
import { LineChart } from '../charts/LineChart';
import { Card, ChoiceChips, Fact, QueryView, Text } from '../common';
import { ReadingFacts } from './ReadingCard';

const { systolicHigh, systolicLow, diastolicHigh, spo2Low } = THRESHOLDS;

const CHARTS = {
  bp: { thresholds: [...new Set([systolicHigh, systolicLow, diastolicHigh])], covers: [60, 160] },
  spo2: { thresholds: [spo2Low], covers: [90, 100] },
};

function Trend({ kind, days, trend: { from, to, points, isCutShort } }) {
  const { t } = useTranslation();
  if (points.length === 0) return <Text color="muted">{t('readings.noneInPeriod', { days })}</Text>;
  const series = VITALS_OF[kind].map(vital => ({
    name: t(`readings.vitals.${vital}`),
    points: points.map(({ measuredAt, [vital]: value }) => ({
      at: measuredAt,
      value,
      isFlagged: CROSSES_THRESHOLD[vital](value),
    })),
  }));
  return (
    <>
      <LineChart series={series} from={from} to={to} {...CHARTS[kind]} />
      {isCutShort && (
        <Text variant="caption" color="muted">
          {t('readings.cutShort', { shown: points.length })}
        </Text>
      )}
    </>
  );
}

export function TrendCard({ latest }) {
  const { t } = useTranslation();
  const { patientId, kind } = latest;
  const [days, setDays] = useState(FIRST_CHART_DAYS);
  return (
    <Card>
      <Fact label={t('readings.latest')}>
        <ReadingFacts reading={latest} variant="title" />
      </Fact>
      <ChoiceChips
        label={t('readings.period')}
        options={CHART_DAYS.map(value => ({ value, label: t('readings.days', { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      <QueryView query={useTrend(patientId, kind, days)} rows={3}>
        {trend => <Trend kind={kind} days={days} trend={trend} />}
      </QueryView>
    </Card>
  );
}
