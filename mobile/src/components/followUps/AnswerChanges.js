import { useTranslation } from 'react-i18next';
import { dateOf, formatDate } from '../../i18n/format';
import { Stack, Text } from '../common';
import { AnswerLines } from './AnswerLines';

/** How a submission differs from the one before it. */
export function AnswerChanges({ changes: { since, lines } }) {
  const { t } = useTranslation();
  const date = formatDate(dateOf(since));
  return lines.length === 0 ? (
    <Text variant="detail" color="muted">
      {t('followUps.file.unchanged', { date })}
    </Text>
  ) : (
    <Stack gap="xs">
      <Text variant="label">{t('followUps.file.changed', { date })}</Text>
      <AnswerLines lines={lines} />
    </Stack>
  );
}
