import { get } from './client';

export const listAuditEntries = params => get('/audit', params);
export const listPatientsOfEntry = ({ entryId, ...page }) =>
  get(`/audit/${entryId}/patients`, page);
