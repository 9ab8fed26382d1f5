import { updateSieves } from '../services/consultations/threadSieves.js';

export default [{ name: 'search sieves', schedule: '3-59/10 * * * *', eachStudio: updateSieves }];
