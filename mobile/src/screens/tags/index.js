import { TagManagerScreen } from './TagManagerScreen';

export default { screens: { TagManager: { path: 'tags', component: TagManagerScreen } } };
