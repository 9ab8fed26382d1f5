// A submitted form: its answers, and what can be done about them.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { concernsIn, noteLines } from 'rules/followUps/note.js';
import { readingsIn } from 'rules/followUps/vitalAnswers.js';
import { formatDayAndTime, joinDetails } from '../../../i18n/format';
import { Card, ChipGroup, LinkButton, ListItem, Row, Text } from '../../common';
import { ConcernState } from '../../concerns/ConcernState';
import { TakeButton } from '../../concerns/TakeButton';
import { MessagePatientButton } from '../../consultations/MessagePatientButton';
import { AnswerLines } from '../AnswerLines';
import { CallButton } from '../ChaseButtons';
import { ReadingLinks } from '../ReadingLinks';
import { VoidSheet } from './VoidSheet';

export function ContactButtons({ assignment: { id, patient } }) {
  const { t } = useTranslation();
  return (
    <Row>
      <MessagePatientButton patient={patient} />
      <CallButton assignmentId={id} patient={patient} mode="tile" />
      <LinkButton
        mode="tile"
        icon="note-plus-outline"
        label={t('records.add')}
        to="AddRecord"
        params={{ patientId: patient.id }}
      />
    </Row>
  );
}

// A copy that was saved on the device may lack the lines as the server judged them.
const linesOf = ({ lines, questions, answers }) => lines ?? noteLines(questions, answers);

/** At the top, so that nobody marks a form reviewed without seeing why it needs review. */
export function ReviewReasons({ assignment }) {
  return <AnswerLines lines={concernsIn(linesOf(assignment))} showsReason={false} />;
}

/** Who is dealing with what the form raised, or who resolved it. */
export function FormConcerns({ assignment: { concerns = [], events } }) {
  const navigation = useNavigation();
  const open = concerns.filter(({ isOpen }) => isOpen);
  return (
    <>
      {concerns.map(concern => (
        <ConcernState
          key={concern.id}
          concern={concern}
          showsNote={!events.some(({ note }) => note === concern.note)}
          onPress={() => navigation.navigate('Concern', { concernId: concern.id })}
        />
      ))}
      {open.length > 0 && <TakeButton concerns={open} />}
    </>
  );
}

export function SubmittedAnswers({ assignment }) {
  const { t } = useTranslation();
  const { questions, answers, submittedAt, submittedByName: name, endedAs, changes } = assignment;
  const isVoided = endedAs === 'voided';
  const lines = linesOf(assignment).map(line => ({
    ...line,
    concern: isVoided ? null : line.concern,
    lastTime:
      changes?.lines.find(({ questionId }) => questionId === line.questionId)?.before ?? undefined,
  }));
  const kinds = isVoided ? [] : readingsIn(questions, answers).map(({ kind }) => kind);
  return (
    <Card title={t('followUps.detail.answers')}>
      <Text variant="detail" color="muted">
        {joinDetails(
          t(name ? 'followUps.detail.byStaff' : 'followUps.detail.byPatient', { name }),
          formatDayAndTime(submittedAt),
        )}
      </Text>
      <AnswerLines lines={lines} isVoided={isVoided} />
      {kinds.length > 0 && (
        <ChipGroup>
          <ReadingLinks patientId={assignment.patientId} kinds={kinds} />
        </ChipGroup>
      )}
    </Card>
  );
}

export function AmendActions({ assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Card gap="xxs">
      <ListItem
        icon="pencil-outline"
        title={t('followUps.correct.title')}
        onPress={() => navigation.navigate('CorrectFollowUp', { assignmentId: assignment.id })}
      />
      <ListItem
        isDangerous
        icon="cancel"
        title={t('followUps.void.title')}
        onPress={() => setIsVoiding(true)}
      />
      {isVoiding && <VoidSheet assignment={assignment} onClose={() => setIsVoiding(false)} />}
    </Card>
  );
}
