import { escalateDue } from '../services/escalation/escalating.js';
import { sendDueAlerts } from '../services/outbox/sending.js';

export default [
  { name: 'escalation', schedule: '*/10 * * * * *', eachStudio: escalateDue },
  { name: 'outgoing alerts', schedule: '*/10 * * * * *', eachStudio: sendDueAlerts },
];
