import { post } from './client';

export const listAudiencePatients = body => post('/audiences/patients', body);
