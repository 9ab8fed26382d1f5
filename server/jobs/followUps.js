import { drainBacklog } from '../services/followUps/backlog.js';
import { markOverdue } from '../services/followUps/overdue.js';
import { sendDueNotices } from '../services/followUps/reminders.js';
import { announceNewDay } from '../services/followUps/worklist.js';

export default [
  { name: 'follow-up backlog', schedule: '* * * * *', eachStudio: drainBacklog },
  { name: 'overdue follow-ups', schedule: '* * * * *', eachStudio: markOverdue },
  { name: 'follow-up reminders', schedule: '*/5 * * * *', eachStudio: sendDueNotices },
  { name: 'the new day’s worklist', schedule: '*/15 * * * *', eachStudio: announceNewDay },
];
