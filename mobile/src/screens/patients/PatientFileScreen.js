import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SendNoticeButton } from '../../components/broadcasts/BroadcastButtons';
import { Inset, QueryView, Screen } from '../../components/common';
import { ConsultationsSection } from '../../components/consultations/ConsultationsSection';
import { MessagePatientButton } from '../../components/consultations/MessagePatientButton';
import { SendFollowUpButton } from '../../components/followUps/FollowUpButtons';
import { FollowUpsSection } from '../../components/followUps/FollowUpsSection';
import { PatientFilePrefetch } from '../../components/offline/PatientFilePrefetch';
import { DeletePatientSheet } from '../../components/patients/DeletePatientSheet';
import { PatientIdentityCard } from '../../components/patients/PatientIdentityCard';
import { SectionTabs } from '../../components/patients/SectionTabs';
import { SummarySection } from '../../components/patients/SummarySection';
import { ReadingsSection } from '../../components/readings/ReadingsSection';
import { TimelineSection } from '../../components/records/TimelineSection';
import { usePatient } from '../../hooks/patients/usePatients';
import { useReading } from '../../hooks/readings/useReadings';
import { optionsFrom } from '../../i18n/format';
import { toast } from '../../services/feedback';

// Each section is one scrolling list that starts with the file's `header`.
const SECTIONS = {
  summary: SummarySection,
  timeline: TimelineSection,
  followUps: FollowUpsSection,
  bp: ReadingsSection,
  spo2: ReadingsSection,
  consultations: ConsultationsSection,
};

export function PatientFileScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { patientId } = params;
  // An alert names only its reading, whose kind is the section to open.
  const alerted = useReading(patientId, params.readingId).data?.kind;
  const section = params.section in SECTIONS ? params.section : (alerted ?? 'summary');
  const Section = SECTIONS[section];
  const query = usePatient(patientId);
  const edit = {
    label: t('patients.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EditPatient', { patientId }),
  };

  // Kept here, since the file itself goes as soon as the server announces the deletion.
  const [deleting, setDeleting] = useState(null);
  function leaveDeleted() {
    setDeleting(null);
    toast(t('patients.deleted'));
    navigation.popToTop();
  }

  const headerFor = patient => (
    <Inset>
      <PatientIdentityCard patient={patient}>
        <MessagePatientButton patient={patient} />
        <SendFollowUpButton patient={patient} />
        <SendNoticeButton patient={patient} />
      </PatientIdentityCard>
      <SectionTabs
        label={t('patients.sections.label')}
        options={optionsFrom(Object.keys(SECTIONS), 'patients.sections')}
        value={section}
        onChange={picked => navigation.setParams({ section: picked })}
      />
    </Inset>
  );

  return (
    <Screen title={t('patients.file')} subtitle={query.data?.name} actions={[query.data && edit]}>
      <QueryView query={query}>
        {patient => (
          <Section
            key={`${patientId} ${section}`}
            section={section}
            patient={patient}
            header={headerFor(patient)}
            onDelete={() => setDeleting(patient)}
          />
        )}
      </QueryView>
      {query.data && <PatientFilePrefetch patientId={patientId} />}
      {deleting && (
        <DeletePatientSheet
          patient={deleting}
          onDeleted={leaveDeleted}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
