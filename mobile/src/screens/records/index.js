import { AddRecordScreen, EditRecordScreen } from './RecordEditorScreen';

export default {
  screens: {
    AddRecord: { path: 'patients/:patientId/records/new', component: AddRecordScreen },
    EditRecord: { path: 'patients/:patientId/records/:recordId/edit', component: EditRecordScreen },
  },
};
