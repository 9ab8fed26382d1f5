// Staff entering a patient's answers: for the first time, or to correct them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { answerText } from 'rules/followUps/note.js';
import { isOpen } from 'rules/followUps/rescheduling.js';
import { reasonSchema, REMARK_LIMIT } from 'rules/schemas/assignments.js';
import { Banner, Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { AnswerFields } from '../../components/followUps/AnswerFields';
import { CallButton } from '../../components/followUps/ChaseButtons';
import { ClosedFillIn } from '../../components/followUps/ClosedFillIn';
import { PatientLine } from '../../components/followUps/PatientLine';
import { RestoredBanner } from '../../components/followUps/RestoredBanner';
import { FormActions, TextField } from '../../components/forms';
import { useCreate } from '../../hooks/common/useCreate';
import { useDraftKey } from '../../hooks/common/useDraft';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useFormWithDraft } from '../../hooks/common/useFormWithDraft';
import {
  correctionKeyOf,
  toCorrection,
  toEntries,
  withEntries,
} from '../../hooks/followUps/answerEntries';
import { useAssignment, useAssignmentAction } from '../../hooks/followUps/useAssignments';
import { identifyBriefly } from '../../i18n/format';
import { toast } from '../../services/feedback';

/** `whenClosed` says why nothing can be saved; what was typed stays in sight. */
function AnswersPage({ assignment, form, whenClosed, label, onSave, children }) {
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const isClosed = whenClosed && !isSubmitting && !(isSubmitSuccessful && !errors.root);
  return (
    <>
      <ScrollPage>
        <Card>
          <PatientLine patient={assignment.patient} />
          <CallButton assignmentId={assignment.id} patient={assignment.patient} />
        </Card>
        <RestoredBanner form={form} />
        <Card title={assignment.title} gap="md">
          <AnswerFields form={form} questions={assignment.questions} />
        </Card>
        {children}
      </ScrollPage>
      <ScreenFooter>
        {isClosed ? (
          whenClosed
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
  const form = useFormWithDraft(`answers:${patientId}:${assignmentId}`, withEntries(questions), {
    entries: toEntries(questions),
  });
  const { attempt } = useAssignmentAction(assignmentId, 'submit');

  async function save({ entries }) {
    const { needsReview } = await attempt({ answers: entries });
    form.discardDraft();
    toast(t(needsReview ? 'followUps.fill.doneNeedsReview' : 'followUps.fill.done'));
    if (needsReview) navigation.popTo('FollowUp', { assignmentId });
    else navigation.goBack();
  }

  return (
    <AnswersPage
      assignment={assignment}
      form={form}
      whenClosed={!isOpen(assignment) && <ClosedFillIn assignment={assignment} form={form} />}
      label={t('followUps.fill.file')}
      onSave={save}
    />
  );
}

function Correction({ assignment }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id: assignmentId, questions, state } = assignment;
  const partOf = ({ text, unit }) => ({
    label: text,
    show: answer => answerText({ answer, unit }, i18n.language),
  });
  const form = useEditForm({
    schema: withEntries(questions, reasonSchema),
    draftKey: useDraftKey(correctionKeyOf(assignment)),
    saved: assignment,
    toValues: toCorrection,
    parts: Object.fromEntries(questions.map((one, place) => [`entries.${place}`, partOf(one)])),
  });
  // A correction on top of one's own earlier try is a second correction.
  const correct = useCreate(useAssignmentAction(assignmentId, 'correct').attempt, tried =>
    tried.createAnew(),
  );

  async function save({ entries, reason }, _patch, { latest: { revision, answers } }) {
    await correct({ reason, answers: entries }, { revision, seen: { answers } });
    form.discardDraft();
    toast(t('followUps.correct.done'));
    navigation.goBack();
  }

  return (
    <AnswersPage
      assignment={assignment}
      form={form}
      whenClosed={state !== 'submitted' && <Banner text={t('followUps.correct.closed')} />}
      label={t('followUps.correct.save')}
      onSave={save}
    >
      <Card>
        <TextField
          form={form}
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
  const query = useAssignment(route.params.assignmentId);
  return <AnswersScreen title={t('followUps.correct.title')} query={query} Form={Correction} />;
}
