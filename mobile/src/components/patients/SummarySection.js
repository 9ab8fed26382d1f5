import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { maskIdNumber } from 'rules/idNumber.js';
import { useUpdatePatient } from '../../hooks/patients/usePatients';
import { useStudio } from '../../hooks/studios/useStudio';
import { formatDate } from '../../i18n/format';
import { confirm } from '../../services/feedback';
import { Button, Card, Fact, Icon, InviteCode, ListItem, Row, Stack, Text } from '../common';
import { GroupPills } from './GroupPills';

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

function ArchiveButton({ patient }) {
  const { t } = useTranslation();
  const { run, isPending } = useUpdatePatient(patient.id);
  async function archive() {
    const question = {
      title: t('patients.archiveTitle', patient),
      message: t('patients.archiveHint'),
      confirmLabel: t('patients.archive'),
      isDangerous: true,
    };
    if (await confirm(question)) run({ status: 'archived' });
  }
  return patient.status === 'archived' ? (
    <Button
      mode="outlined"
      icon="archive-arrow-up-outline"
      label={t('patients.restore')}
      isBusy={isPending}
      onPress={() => run({ status: 'active' })}
    />
  ) : (
    <Button
      mode="outlined"
      icon="archive-outline"
      label={t('patients.archive')}
      isBusy={isPending}
      onPress={archive}
    />
  );
}

export function SummarySection({ patient, header }) {
  const { t } = useTranslation();
  const studio = useStudio().data?.name;
  const { inviteCode: code, diagnosisIds, tagIds } = patient;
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
        {!patient.linkedPatientUserId && (
          <Card title={t('patients.inviteCode')}>
            <InviteCode code={code} message={t('patients.inviteMessage', { studio, code })} />
            <Text variant="detail" color="muted">
              {t('patients.inviteHint')}
            </Text>
          </Card>
        )}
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
        </Card>
        <ArchiveButton patient={patient} />
      </Stack>
    </ScrollView>
  );
}
