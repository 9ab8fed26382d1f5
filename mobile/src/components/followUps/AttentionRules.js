// Attention rules in words.
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { CONCERN_LEVELS } from 'rules/concerns.js';
import { answerText } from 'rules/followUps/note.js';
import { joinNames } from '../../i18n/format';
import { Card, Pill, Row, Stack, Text } from '../common';

const LOOKS = {
  urgent: { tone: 'danger', icon: 'alert' },
  review: { tone: 'caution', icon: 'flag' },
};

export const isGiven = bound => bound != null && bound !== '';

function answersAt(wanted, attention) {
  const { answers = [], below, above, level = 'review', urgentBelow, urgentFrom } = attention;
  const bound = (name, value) => isGiven(value) && i18next.t(`followUps.rule.${name}`, { value });
  const picked = answers.map(answer => answerText({ answer }, i18next.language));
  return [
    ...(level === wanted ? [...picked, bound('below', below), bound('above', above)] : []),
    ...(wanted === 'urgent' ? [bound('below', urgentBelow), bound('from', urgentFrom)] : []),
  ].filter(Boolean);
}

/** `{level, label}` for each level that the rule can raise. */
export const describeRule = attention =>
  CONCERN_LEVELS.flatMap(level => {
    const answers = joinNames(answersAt(level, attention));
    const name = i18next.t(`followUps.rule.levels.${level}`);
    const label = i18next.t('followUps.rule.summary', { level: name, answers });
    return answers ? { level, label } : [];
  });

export const RulePills = ({ attention }) =>
  describeRule(attention).map(({ level, label }) => (
    <Pill key={level} {...LOOKS[level]} label={label} />
  ));

export function AttentionRules({ questions }) {
  const { t } = useTranslation();
  const ruled = questions.filter(({ attention }) => attention);
  if (ruled.length === 0) return null;
  return (
    <Card title={t('followUps.rule.title')} gap="smd">
      {ruled.map(({ id, text, attention }) => (
        <Stack key={id} gap="xs">
          <Text>{text}</Text>
          <Row wraps gap="xs">
            <RulePills attention={attention} />
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
