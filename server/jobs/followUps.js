import { markOverdue } from '../services/followUps/series.js';

export default [{ name: 'overdue follow-ups', schedule: '* * * * *', eachStudio: markOverdue }];
