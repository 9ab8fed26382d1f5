import { RecordEditorScreen } from './RecordEditorScreen';

export default {
  screens: {
    AddRecord: { path: 'patients/:patientId/records/new', component: RecordEditorScreen },
  },
};
