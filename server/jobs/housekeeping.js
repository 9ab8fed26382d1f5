import { disconnectLapsed, deleteExpiredSignIns } from '../services/accounts/sessions.js';
import { deleteExpiredKeys } from '../services/common/idempotency.js';
import { retryEmptyingLog, vacuumAtNight } from '../services/patients/scrubbing.js';

export default [
  { name: 'expired idempotency keys', schedule: '29 * * * *', eachStudio: deleteExpiredKeys },
  { name: 'expired sign-ins', schedule: '17 * * * *', once: deleteExpiredSignIns },
  {
    name: 'lapsed connections',
    schedule: '*/5 * * * * *',
    isAmongServers: true,
    once: disconnectLapsed,
  },
  { name: 'deleted patients in the log', schedule: '*/5 * * * * *', once: retryEmptyingLog },
  { name: 'deleted patients in unused space', schedule: '47 * * * *', eachStudio: vacuumAtNight },
  {
    name: 'index statistics',
    schedule: '*/10 * * * *',
    once: scope => scope.runtime.database.refreshStatistics(),
  },
];
