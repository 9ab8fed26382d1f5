import { EditsScreen } from './EditsScreen';

export default { screens: { Edits: { path: 'edits', component: EditsScreen } } };
