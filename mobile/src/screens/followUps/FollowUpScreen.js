// One assignment: to chase while it is open, and to review once it is answered.
import { useTranslation } from 'react-i18next';
import { isOpen } from 'rules/followUps/rescheduling.js';
import { Card, IconButton, QueryView, Screen, ScrollPage } from '../../components/common';
import { AssignmentSummary } from '../../components/followUps/AssignmentCard';
import { OpenStatus, ScheduleActions } from '../../components/followUps/detail/OpenAssignment';
import { ReviewBar } from '../../components/followUps/detail/ReviewBar';
import {
  AmendActions,
  ContactButtons,
  FormConcerns,
  ReviewReasons,
  SubmittedAnswers,
} from '../../components/followUps/detail/Submission';
import { EventLine } from '../../components/followUps/EventLine';
import { PatientLine } from '../../components/followUps/PatientLine';
import { useAssignment } from '../../hooks/followUps/useAssignments';

function Details({ assignment, navigation }) {
  const { t } = useTranslation();
  const { patient, patientId, state, answers, events } = assignment;
  const isSubmitted = state === 'submitted';
  return (
    <>
      <ScrollPage>
        <Card>
          <PatientLine patient={patient}>
            <IconButton
              label={t('patients.file')}
              icon="folder-account-outline"
              onPress={() =>
                navigation.navigate('PatientFile', { patientId, section: 'followUps' })
              }
            />
          </PatientLine>
          <AssignmentSummary assignment={assignment} />
          {isOpen(assignment) && <OpenStatus assignment={assignment} />}
          {assignment.needsReview && <ReviewReasons assignment={assignment} />}
          <FormConcerns assignment={assignment} />
          {isSubmitted && <ContactButtons assignment={assignment} />}
        </Card>
        {answers && <SubmittedAnswers assignment={assignment} />}
        {events.length > 0 && (
          <Card title={t('followUps.detail.history')}>
            {events.map(({ id, detail, createdAt, ...event }) => (
              <EventLine key={id} at={createdAt} {...event} {...detail} />
            ))}
          </Card>
        )}
        {isOpen(assignment) && <ScheduleActions assignment={assignment} />}
        {isSubmitted && <AmendActions assignment={assignment} />}
      </ScrollPage>
      {isSubmitted && <ReviewBar assignment={assignment} />}
    </>
  );
}

export function FollowUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAssignment(route.params.assignmentId);
  return (
    <Screen title={t('followUps.detail.title')} subtitle={query.data?.patient.name}>
      <QueryView query={query}>
        {assignment => (
          <Details key={assignment.id} assignment={assignment} navigation={navigation} />
        )}
      </QueryView>
    </Screen>
  );
}
