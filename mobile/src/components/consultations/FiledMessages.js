// The body of a timeline record that was filed from a thread.
import { useTranslation } from 'react-i18next';
import { Fact, LinkButton, Row } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { QuotedMessage } from './QuotedMessage';

export function FiledMessages({ record, isStruck }) {
  const { t } = useTranslation();
  const { origin, attachmentUrl, summary = origin.summary } = record;
  const { threadId, seq, lines } = origin;
  return (
    <>
      <Row>
        <LinkButton
          mode="text"
          icon="message-text-outline"
          label={t('consultations.fromConsultation')}
          to="Thread"
          params={{ threadId, seq }}
        />
      </Row>
      {Boolean(summary) && (
        <Fact label={t('consultations.summary')} value={summary} isStruck={isStruck} />
      )}
      {lines.map(line => (
        <QuotedMessage key={line.seq} message={line} isStruck={isStruck}>
          {/* The record's own card shows its attachment. */}
          {line.imageUrl && line.imageUrl !== attachmentUrl && <Thumbnail url={line.imageUrl} />}
        </QuotedMessage>
      ))}
    </>
  );
}
