import { useTranslation } from 'react-i18next';
import { useAssignments } from '../../hooks/followUps/useAssignments';
import { EmptyState, PagedList } from '../common';
import { AssignmentCard } from './AssignmentCard';

const renderAssignment = assignment => <AssignmentCard assignment={assignment} />;

export function FollowUpsSection({ patient, header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useAssignments({ patientId: patient.id })}
      header={header}
      renderItem={renderAssignment}
      empty={
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('followUps.empty')}
          hint={t('followUps.emptyHint')}
        />
      }
    />
  );
}
