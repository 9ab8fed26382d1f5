import assignments from './followUps/assignments';
import sending from './followUps/sending';
import templates from './followUps/templates';
import worklist from './followUps/worklist';

export default { ...assignments, ...worklist, ...sending, ...templates };
