import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useTags } from '../../hooks/tags/useTags';
import { EditsScreen } from './EditsScreen';

export default {
  screens: { Edits: { path: 'edits', component: EditsScreen } },
  // The device's copy of the patient list needs these names, even if its tab was never opened.
  useLiveUpdates: () => [useTags().data, useDiagnoses().data],
};
