import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { ThreadConcerns } from '../../components/concerns/ThreadConcerns';
import { Thread } from '../../components/consultations/Thread';
import { useConsultation } from '../../hooks/consultations/useThread';
import { describePatient } from '../../i18n/format';

/** `seq` names the message to open at. */
export function ThreadScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { threadId, seq } = params;
  const query = useConsultation(threadId);
  const [sheet, setSheet] = useState(null);
  const patient = query.data?.patient;
  const actions = patient && [
    {
      label: t('consultations.openFile'),
      icon: 'folder-account-outline',
      onPress: () => navigation.navigate('PatientFile', { patientId: patient.id }),
    },
    { label: t('common.more'), icon: 'dots-vertical', onPress: () => setSheet('menu') },
  ];
  return (
    <Screen
      title={patient?.name ?? t('consultations.title')}
      subtitle={patient && describePatient(patient)}
      actions={actions}
    >
      <QueryView query={query}>
        {consultation => (
          <>
            <ThreadConcerns consultation={consultation} />
            <Thread
              key={`${threadId} ${seq}`}
              consultation={consultation}
              focusSeq={Number.parseInt(seq, 10) || undefined}
              sheet={sheet}
              onSheet={setSheet}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
