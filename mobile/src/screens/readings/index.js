import { AddReadingScreen } from './AddReadingScreen';

export default {
  screens: {
    AddReading: { path: 'patients/:patientId/readings/new', component: AddReadingScreen },
  },
  screenForAlert: ({ patientId, readingId }) =>
    readingId && ['PatientFile', { patientId, readingId }],
};
