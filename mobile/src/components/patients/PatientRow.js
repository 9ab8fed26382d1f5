import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describePatient, joinDetails } from '../../i18n/format';
import { Avatar, Card, Fill, Row, Text } from '../common';
import { SyncMark } from '../offline/SyncMark';
import { GroupPills } from './GroupPills';

const PatientRow = memo(function Entry({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, linkedPatientUserId, diagnosisIds, tagIds, isPending, refusedEdit } = patient;
  return (
    <Card onPress={() => navigation.navigate('PatientFile', { patientId: id })}>
      <Row gap="smd">
        <Avatar name={name} />
        <Fill gap="xxs">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="muted">
            {joinDetails(describePatient(patient), !linkedPatientUserId && t('patients.unlinked'))}
          </Text>
          {(diagnosisIds.length + tagIds.length > 0 || isPending || refusedEdit) && (
            <Row wraps gap="xs">
              <SyncMark item={patient} />
              <GroupPills diagnosisIds={diagnosisIds} tagIds={tagIds} />
            </Row>
          )}
        </Fill>
      </Row>
    </Card>
  );
});

export const renderPatient = patient => <PatientRow patient={patient} />;
