import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, ScrollPage } from '../../components/common';
import { ConcernPatient } from '../../components/concerns/ConcernPatient';
import { PatientConcerns } from '../../components/concerns/PatientConcerns';
import { usePatientConcerns } from '../../hooks/concerns/useConcerns';
import { usePatient } from '../../hooks/patients/usePatients';

export function PatientConcernsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const file = usePatient(params.patientId);
  // The concerns name their patient too, for when the file is slow or not on the device.
  const named = usePatientConcerns(params.patientId).data?.[0]?.concerns[0].patient;
  const query = { ...file, data: file.data ?? named };
  return (
    <Screen title={t('concerns.open')} subtitle={query.data?.name}>
      <QueryView query={query}>
        {patient => (
          <ScrollPage>
            <ConcernPatient patient={patient} />
            <PatientConcerns
              patient={patient}
              onAllResolved={navigation.goBack}
              empty={
                <EmptyState
                  icon="check-circle-outline"
                  title={t('concerns.none')}
                  hint={t('concerns.noneHint')}
                />
              }
            />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
