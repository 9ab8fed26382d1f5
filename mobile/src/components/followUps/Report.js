// How a template has been answered across the studio.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { answerText } from 'rules/followUps/note.js';
import { joinDetails } from '../../i18n/format';
import { Card, Fill, Pill, ProgressLine, Row, Stack, Text } from '../common';

const percent = share => `${Math.round(share * 100)}%`;

function Bar({ label, figure, share }) {
  return (
    <Stack gap="xxs">
      <Row>
        <Fill>
          <Text variant="detail">{label}</Text>
        </Fill>
        <Text variant="label">{figure}</Text>
      </Row>
      <ProgressLine label={label} progress={share} />
    </Stack>
  );
}

function AnswerDistribution({ question }) {
  const { t, i18n } = useTranslation(undefined, { keyPrefix: 'followUps.report' });
  const { text, unit, isCurrent, answeredCount, attentionCount, bars, min, median, max } = question;
  return (
    <Card role="group" aria-label={text}>
      <Text variant="strong">{text}</Text>
      <Row wraps gap="xs">
        <Text variant="detail" color="muted" style={styles.wrapping}>
          {joinDetails(
            t('answered', { count: answeredCount }),
            median !== undefined && t('range', { min, median, max }),
            answeredCount > 0 && unit,
          )}
        </Text>
        {attentionCount > 0 && (
          <Pill tone="danger" icon="flag" label={t('attention', { count: attentionCount })} />
        )}
        {!isCurrent && <Pill icon="history" label={t('earlierVersion')} />}
      </Row>
      {answeredCount > 0 &&
        bars.map(({ count, ...bar }) => {
          const label = 'answer' in bar ? answerText(bar, i18n.language) : t('bar', bar);
          const share = count / answeredCount;
          return (
            <Bar
              key={label}
              label={label}
              figure={joinDetails(`${count}`, percent(share))}
              share={share}
            />
          );
        })}
    </Card>
  );
}

export function Report({ report: { outcomes, questions, ...rates } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'followUps.report' });
  return (
    <>
      <Card role="group" aria-label={t('rates')} title={t('rates')} gap="smd">
        {rates.completionRate === null ? (
          <Text color="muted">{t('noneDue')}</Text>
        ) : (
          Object.entries(rates).map(([name, share]) => (
            <Bar key={name} label={t(name)} figure={percent(share)} share={share} />
          ))
        )}
        <Text variant="detail" color="muted">
          {joinDetails(
            ...Object.entries(outcomes).map(
              ([name, count]) => count > 0 && t(`outcomes.${name}`, { count }),
            ),
          )}
        </Text>
      </Card>
      {questions.map((question, place) => (
        <AnswerDistribution key={place} question={question} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1 } });
