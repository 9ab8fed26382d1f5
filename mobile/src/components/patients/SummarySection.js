import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { maskIdNumber } from 'rules/idNumber.js';
import { formatDate } from '../../i18n/format';
import { PatientNotices } from '../broadcasts/PatientNotices';
import { Button, Card, Fact, Icon, LinkButton, ListItem, Row, Stack } from '../common';
import { PatientConcerns } from '../concerns/PatientConcerns';
import { ArchiveButton } from './ArchiveButton';
import { GroupPills } from './GroupPills';
import { InviteCard } from './InviteCard';

function IdNumber({ idNumber }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <ListItem
      role="switch"
      aria-checked={isShown}
      aria-label={t('patients.showIdNumber')}
      title={isShown ? idNumber : maskIdNumber(idNumber)}
      right={<Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} />}
      onPress={() => setIsShown(!isShown)}
    />
  );
}

export function SummarySection({ patient, header, onDelete }) {
  const { t } = useTranslation();
  const { diagnosisIds, tagIds } = patient;
  const groups = (label, ids, pills) => (
    <Fact label={label} value={t('common.none')}>
      {ids.length > 0 ? (
        <Row wraps gap="xs">
          {pills}
        </Row>
      ) : undefined}
    </Fact>
  );
  return (
    <ScrollView>
      {header}
      <Stack isPadded>
        <PatientConcerns patient={patient} />
        {!patient.linkedPatientUserId && <InviteCard patient={patient} />}
        <Card gap="smd">
          {groups(t('tags.diagnoses'), diagnosisIds, <GroupPills diagnosisIds={diagnosisIds} />)}
          {groups(t('tags.tags'), tagIds, <GroupPills tagIds={tagIds} />)}
          <Fact
            label={t('patients.chadsVasc')}
            value={patient.chadsVasc ?? t('patients.notRecorded')}
          />
          <Fact label={t('patients.birthDate')} value={formatDate(patient.birthDate)} />
          <Fact label={t('patients.phone')} value={patient.phone} />
          {patient.idNumber && (
            <Fact label={t('patients.idNumber')}>
              <IdNumber idNumber={patient.idNumber} />
            </Fact>
          )}
          <Row>
            <LinkButton
              mode="text"
              icon="history"
              label={t('versions.ofPatient')}
              to="PatientHistory"
              params={{ patientId: patient.id }}
            />
          </Row>
        </Card>
        <PatientNotices patient={patient} />
        {patient.linkedPatientUserId && <InviteCard patient={patient} />}
        <ArchiveButton patient={patient} />
        <Button
          mode="text"
          isDangerous
          icon="trash-can-outline"
          label={t('patients.delete')}
          onPress={onDelete}
        />
      </Stack>
    </ScrollView>
  );
}
