import { ImportScreen } from './ImportScreen';

export default { screens: { ImportPatients: { path: 'import', component: ImportScreen } } };
