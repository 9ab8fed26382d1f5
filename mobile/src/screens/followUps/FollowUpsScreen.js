import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, EmptyState, PagedList, Row, Screen } from '../../components/common';
import { AssignmentCard } from '../../components/followUps/AssignmentCard';
import { useAssignments } from '../../hooks/followUps/useAssignments';
import { optionsFrom } from '../../i18n/format';

export function FollowUpsScreen({ navigation }) {
  const { t } = useTranslation();
  const [state, setState] = useState('pending');
  const renderAssignment = assignment => (
    <AssignmentCard
      assignment={assignment}
      showsPatient
      onPress={() =>
        navigation.navigate('PatientFile', {
          patientId: assignment.patientId,
          section: state === 'submitted' ? 'timeline' : 'followUps',
        })
      }
    />
  );
  const footer = (
    <Row wraps>
      <Button
        grows
        mode="outlined"
        label={t('followUps.templates.title')}
        onPress={() => navigation.navigate('Templates')}
      />
      <Button
        grows
        label={t('followUps.send')}
        onPress={() => navigation.navigate('SendFollowUp')}
      />
    </Row>
  );
  return (
    <Screen title={t('followUps.title')} footer={footer}>
      <ChoiceChips
        scrolls
        label={t('followUps.filter')}
        options={optionsFrom(['pending', 'overdue', 'submitted'], 'followUps.states')}
        value={state}
        onChange={setState}
      />
      <PagedList
        query={useAssignments({ state })}
        renderItem={renderAssignment}
        empty={
          <EmptyState
            icon="clipboard-text-clock-outline"
            title={t('followUps.empty')}
            hint={t('followUps.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
