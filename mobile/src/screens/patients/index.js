import { usePreloadPatients } from '../../hooks/patients/usePatients';
import { PatientFileScreen } from './PatientFileScreen';
import { AddPatientScreen, EditPatientScreen } from './PatientFormScreen';
import { PatientsScreen } from './PatientsScreen';

export default {
  tab: {
    name: 'Patients',
    path: 'patients',
    title: 'patients.title',
    icon: 'account-heart',
    component: PatientsScreen,
  },
  screens: {
    AddPatient: { path: 'patients/new', component: AddPatientScreen },
    PatientFile: { path: 'patients/:patientId', component: PatientFileScreen },
    EditPatient: { path: 'patients/:patientId/edit', component: EditPatientScreen },
  },
  useLiveUpdates: usePreloadPatients,
  screenForAlert: ({ patientId }) => patientId && ['PatientFile', { patientId }],
};
