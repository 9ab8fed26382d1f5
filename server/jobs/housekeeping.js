import { disconnectLapsed, forgetExpiredSignIns } from '../services/accounts/sessions.js';

export default [
  { name: 'expired sign-ins', schedule: '17 * * * *', once: forgetExpiredSignIns },
  {
    name: 'lapsed connections',
    schedule: '*/5 * * * * *',
    isAmongServers: true,
    once: disconnectLapsed,
  },
  {
    name: 'index statistics',
    schedule: '*/10 * * * *',
    once: scope => scope.runtime.database.refreshStatistics(),
  },
];
