import { useTranslation } from 'react-i18next';
import { excerptAround } from 'rules/excerpt.js';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Stack, Text } from '../common';

function Excerpt({ text, query }) {
  const [before, found, after] = excerptAround(text, query);
  return (
    <>
      {before}
      <Text variant="strong" color="primary">
        {found}
      </Text>
      {after}
    </>
  );
}

/** A message outside its thread. With a `query`, only the part around what that finds. */
export function QuotedMessage({ message, query, numberOfLines, isStruck, children }) {
  const { t } = useTranslation();
  const { senderName, sentAt, internal, withdrawnAt, text } = message;
  return (
    <Stack gap="xxs">
      <Text variant="detail" color="muted">
        {joinDetails(
          senderName,
          formatDayAndTime(sentAt),
          internal && t('consultations.staffOnly'),
          withdrawnAt && t('consultations.withdrawn'),
        )}
      </Text>
      <Text numberOfLines={numberOfLines} isStruck={isStruck || Boolean(withdrawnAt)}>
        {query ? <Excerpt text={text} query={query} /> : text || t('images.picture')}
      </Text>
      {children}
    </Stack>
  );
}
