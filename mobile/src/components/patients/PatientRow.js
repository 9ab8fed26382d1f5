import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { describePatient, joinDetails } from '../../i18n/format';
import { Avatar, Card, Fill, Row, Text } from '../common';
import { SyncStatusPill } from '../offline/SyncStatusPill';
import { GroupPills, pickByIds } from './GroupPills';

const PatientRow = memo(function Entry({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, linkedPatientUserId, diagnosisIds, tagIds, isPending, refusedEdit } = patient;
  const diagnoses = pickByIds(useDiagnoses().data, diagnosisIds);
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
          {diagnoses.length > 0 && (
            <Text variant="detail" color="primary" numberOfLines={2}>
              {joinDetails(...diagnoses.map(diagnosis => diagnosis.name))}
            </Text>
          )}
          {(tagIds.length > 0 || isPending || refusedEdit) && (
            <Row wraps gap="xs">
              <SyncStatusPill item={patient} />
              <GroupPills tagIds={tagIds} />
            </Row>
          )}
        </Fill>
      </Row>
    </Card>
  );
});

export const renderPatient = patient => <PatientRow patient={patient} />;
