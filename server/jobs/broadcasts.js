import { deleteAbandonedSnapshots } from '../services/broadcasts/audienceSnapshots.js';
import { settleScheduled } from '../services/broadcasts/scheduling.js';

export default [
  { name: 'scheduled broadcasts', schedule: '*/10 * * * * *', eachStudio: settleScheduled },
  { name: 'abandoned reviews', schedule: '43 * * * *', eachStudio: deleteAbandonedSnapshots },
];
