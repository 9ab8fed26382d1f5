// The body of a timeline note that a follow-up filed.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Pill, Row } from '../common';
import { AnswerLines } from './AnswerLines';
import { EventLine } from './EventLine';
import { ReadingLinks } from './ReadingLinks';

export function FiledAnswers({ record: { origin, authorName, patientId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignmentId, lines, readingKinds, amendments } = origin;
  const isVoided = amendments.some(({ kind }) => kind === 'voided');
  return (
    <>
      <Row wraps gap="xs">
        <Pill
          tone="primary"
          icon="clipboard-check-outline"
          label={t(authorName ? 'followUps.filedByStaff' : 'followUps.filedByPatient', {
            name: authorName,
          })}
        />
        {isVoided && <Pill tone="danger" icon="cancel" label={t('followUps.endings.voided')} />}
      </Row>
      <AnswerLines lines={lines} isVoided={isVoided} />
      {amendments.map(({ reason, ...amendment }) => (
        <EventLine key={amendment.at} note={reason} {...amendment} />
      ))}
      <ChipGroup>
        <Chip
          icon="clipboard-text-outline"
          label={t('followUps.openForm')}
          onPress={() => navigation.push('FollowUp', { assignmentId })}
        />
        <ReadingLinks patientId={patientId} kinds={readingKinds} />
      </ChipGroup>
    </>
  );
}
