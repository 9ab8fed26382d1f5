// The body of a timeline note that a follow-up filed.
import { useTranslation } from 'react-i18next';
import { answerText } from 'rules/followUps/note.js';
import { Fact, Pill, Row } from '../common';

export function FiledAnswers({ record: { origin, authorName } }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <Row>
        <Pill
          tone="primary"
          icon="clipboard-check-outline"
          label={t(authorName ? 'followUps.filedByStaff' : 'followUps.filedByPatient', {
            name: authorName,
          })}
        />
      </Row>
      {origin.lines.map(line => (
        <Fact
          key={line.questionId}
          label={line.question}
          value={answerText(line, i18n.language)}
          color={line.answer === null ? 'muted' : 'text'}
        />
      ))}
    </>
  );
}
