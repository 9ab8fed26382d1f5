// Questions with their answers, as in rules/followUps/note.js. A line with `before` shows a
// change, and one with `lastTime` the previous submission's answer under its own.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answerText } from 'rules/followUps/note.js';
import { hasChinese } from 'rules/text.js';
import { colors, radius, sizes, space } from '../../config/theme';
import { joinDetails } from '../../i18n/format';
import { Fill, Icon, Row, Stack, Text } from '../common';

const FITS_BESIDE_QUESTION = 16;

function AnswerLine({ line, isVoided, showsReason }) {
  const { t, i18n } = useTranslation();
  const { question, answer, before, lastTime, concern, level } = line;
  const isUrgent = level === 'urgent';
  const now = answerText(line, i18n.language);
  const text =
    before === undefined ? now : `${answerText({ answer: before }, i18n.language)} → ${now}`;
  const isBeside = text.length * (hasChinese(text) ? 2 : 1) <= FITS_BESIDE_QUESTION;
  const quietColor = answer === null || isVoided ? 'muted' : 'text';
  const value = (
    <Text
      variant={answer === null ? 'detail' : 'strong'}
      color={concern ? 'danger' : quietColor}
      style={[isBeside && styles.beside, isVoided && styles.voided]}
    >
      {text}
    </Text>
  );
  const flag = <Icon name={isUrgent ? 'alert' : 'flag'} size={sizes.iconSmall} color="danger" />;
  return (
    <View style={[styles.line, concern && styles.concern]}>
      <Row>
        {concern && !showsReason && flag}
        <Fill>
          <Text variant="detail" color={concern ? 'text' : 'muted'}>
            {question}
          </Text>
        </Fill>
        {isBeside && value}
      </Row>
      {!isBeside && value}
      {lastTime !== undefined && (
        <Text variant="caption" color="muted">
          {t('followUps.detail.lastTime', {
            answer: answerText({ ...line, answer: lastTime }, i18n.language),
          })}
        </Text>
      )}
      {concern && showsReason && (
        <Row gap="xs">
          {flag}
          <Fill>
            <Text variant="tag" color="danger">
              {joinDetails(
                isUrgent && t('concerns.levels.urgent'),
                t(`followUps.concerns.${concern}`),
              )}
            </Text>
          </Fill>
        </Row>
      )}
    </View>
  );
}

export function AnswerLines({ lines, isVoided, showsReason = true }) {
  return (
    <Stack gap="xxs">
      {lines.map(line => (
        <AnswerLine
          key={line.questionId}
          line={line}
          isVoided={isVoided}
          showsReason={showsReason}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs, gap: space.xxs },
  concern: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.dangerWash,
  },
  beside: { maxWidth: '60%', textAlign: 'right' },
  voided: { textDecorationLine: 'line-through' },
});
