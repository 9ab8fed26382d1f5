import { PatientHistoryScreen, RecordHistoryScreen } from './HistoryScreens';

export default {
  screens: {
    RecordHistory: {
      path: 'patients/:patientId/records/:recordId/history',
      component: RecordHistoryScreen,
    },
    PatientHistory: { path: 'patients/:patientId/history', component: PatientHistoryScreen },
  },
};
