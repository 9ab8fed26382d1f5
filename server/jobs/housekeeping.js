import { forgetExpiredSignIns } from '../services/accounts/sessions.js';

export default [
  { name: 'expired sign-ins', schedule: '17 * * * *', once: forgetExpiredSignIns },
  {
    name: 'index statistics',
    schedule: '*/10 * * * *',
    once: scope => scope.runtime.database.refreshStatistics(),
  },
];
