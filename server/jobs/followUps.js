import { clearBacklog } from '../services/followUps/backlog.js';
import { enrolMissedPatients } from '../services/followUps/enrolment.js';
import { sendDueNotices } from '../services/followUps/reminders.js';
import { countWorklist } from '../services/followUps/worklist.js';
import { repairWorklist } from '../services/followUps/worklistRows.js';

export default [
  { name: 'follow-up backlog', schedule: '* * * * *', eachStudio: clearBacklog },
  // Counting marks what is overdue and takes in the new day's forms.
  { name: 'overdue follow-ups', schedule: '* * * * *', eachStudio: countWorklist },
  { name: 'follow-up reminders', schedule: '*/5 * * * *', eachStudio: sendDueNotices },
  { name: 'follow-up enrolment', schedule: '*/10 * * * *', eachStudio: enrolMissedPatients },
  { name: 'worklist repair', schedule: '17 * * * *', eachStudio: repairWorklist },
];
