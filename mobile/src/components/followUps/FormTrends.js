import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format';
import { LineChart } from '../charts/LineChart';
import { Card, ChoiceChips, Text } from '../common';
import { AnswerChanges } from './AnswerChanges';
import { AnswerLines } from './AnswerLines';

function Trend({ question, unit, points, below, above }) {
  const answer = points[points.length - 1].value;
  return (
    <>
      <AnswerLines lines={[{ questionId: question, question, answer, unit }]} />
      {points.length > 1 && (
        <LineChart
          series={[{ name: question, points }]}
          thresholds={[...new Set([below, above])].filter(value => value !== null)}
        />
      )}
    </>
  );
}

/** One form's answers over time: what changed, and a chart of each number question. */
export function FormTrends({ form: { title, submittedAt, changes, trends } }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(0);
  const place = picked < trends.length ? picked : 0;
  return (
    <Card role="group" aria-label={title}>
      <Text variant="strong">{title}</Text>
      <Text variant="detail" color="muted">
        {t('followUps.file.lastAnswered', { time: formatDayAndTime(submittedAt) })}
      </Text>
      {changes && <AnswerChanges changes={changes} />}
      {trends.length > 1 && (
        <ChoiceChips
          label={t('followUps.file.trends')}
          options={trends.map(({ question }, value) => ({ value, label: question }))}
          value={place}
          onChange={setPicked}
        />
      )}
      {trends.length > 0 && <Trend {...trends[place]} />}
    </Card>
  );
}
