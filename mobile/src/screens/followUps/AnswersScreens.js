// Staff entering a patient's answers: for the first time, or to correct them.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from 'rules/followUps/rescheduling.js';
import { reasonSchema, REMARK_LIMIT } from 'rules/schemas/assignments.js';
import { Banner, Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { AnswerFields } from '../../components/followUps/AnswerFields';
import { CallButton } from '../../components/followUps/ChaseButtons';
import { PatientLine } from '../../components/followUps/PatientLine';
import { RestoredBanner } from '../../components/followUps/RestoredBanner';
import { FormActions, TextField } from '../../components/forms';
import { useClientId } from '../../hooks/common/useClientId';
import { useFormWithDraft } from '../../hooks/common/useFormWithDraft';
import { toEntries, withEntries } from '../../hooks/followUps/answerEntries';
import { useAssignment, useAssignmentAction } from '../../hooks/followUps/useAssignments';
import { withoutStaleData } from '../../hooks/followUps/withoutStaleData';
import { identifyBriefly } from '../../i18n/format';
import { toast } from '../../services/feedback';

/** `closedNotice` says why nothing can be saved; what was typed stays in sight. */
function AnswersPage({ assignment, draft, closedNotice, label, onSave, children }) {
  const { form } = draft;
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const isClosed = closedNotice && !isSubmitting && !(isSubmitSuccessful && !errors.root);
  return (
    <>
      <ScrollPage>
        <Card>
          <PatientLine patient={assignment.patient} />
          <CallButton assignmentId={assignment.id} patient={assignment.patient} />
        </Card>
        <RestoredBanner draft={draft} />
        <Card title={assignment.title} gap="md">
          <AnswerFields form={form} questions={assignment.questions} />
        </Card>
        {children}
      </ScrollPage>
      <ScreenFooter>
        {isClosed ? (
          <Banner text={closedNotice} />
        ) : (
          <FormActions form={form} hasLongForm label={label} onPress={form.submitWith(onSave)} />
        )}
      </ScreenFooter>
    </>
  );
}

function FillIn({ assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: assignmentId, patientId, questions } = assignment;
  const draft = useFormWithDraft(`answers:${patientId}:${assignmentId}`, withEntries(questions), {
    entries: toEntries(questions),
  });
  const { attempt } = useAssignmentAction(assignmentId, 'submit');

  async function save({ entries }) {
    const { needsReview } = await attempt({ answers: entries });
    draft.discardDraft();
    toast(t(needsReview ? 'followUps.fill.doneNeedsReview' : 'followUps.fill.done'));
    if (needsReview) navigation.popTo('FollowUp', { assignmentId });
    else navigation.goBack();
  }

  return (
    <AnswersPage
      assignment={assignment}
      draft={draft}
      closedNotice={!isOpen(assignment) && t('followUps.fill.closed')}
      label={t('followUps.fill.file')}
      onSave={save}
    />
  );
}

function Correction({ assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: assignmentId, patientId, questions, answers, state } = assignment;
  // The answers that this correction started from, whatever arrives meanwhile.
  const [revision] = useState(assignment.revision);
  const id = useClientId();
  const draft = useFormWithDraft(
    `answers:${patientId}:${assignmentId}:${revision}`,
    withEntries(questions, reasonSchema),
    { entries: toEntries(questions, answers ?? {}), reason: '' },
  );
  const { attempt } = useAssignmentAction(assignmentId, 'correct');

  async function save({ entries, reason }) {
    await attempt({ id, revision, reason, answers: entries });
    draft.discardDraft();
    toast(t('followUps.correct.done'));
    navigation.goBack();
  }

  return (
    <AnswersPage
      assignment={assignment}
      draft={draft}
      closedNotice={state !== 'submitted' && t('followUps.correct.closed')}
      label={t('followUps.correct.save')}
      onSave={save}
    >
      <Card>
        <TextField
          form={draft.form}
          name="reason"
          label={t('followUps.reason')}
          hint={t('followUps.correct.hint')}
          limit={REMARK_LIMIT}
        />
      </Card>
    </AnswersPage>
  );
}

function AnswersScreen({ title, query, Form }) {
  const patient = query.data?.patient;
  return (
    <Screen title={title} subtitle={patient && identifyBriefly(patient)}>
      <QueryView query={query}>
        {assignment => <Form key={assignment.id} assignment={assignment} />}
      </QueryView>
    </Screen>
  );
}

export function FillInScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssignment(route.params.assignmentId);
  return <AnswersScreen title={t('followUps.fill.title')} query={query} Form={FillIn} />;
}

export function CorrectionScreen({ route }) {
  const { t } = useTranslation();
  const query = withoutStaleData(useAssignment(route.params.assignmentId));
  return <AnswersScreen title={t('followUps.correct.title')} query={query} Form={Correction} />;
}
