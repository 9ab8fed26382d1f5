import { get, post } from './client';

export const listRecordVersions = ({ versionsOf, cursor }) =>
  get(`/records/${versionsOf}/versions`, { cursor });
export const listPatientVersions = ({ versionsOf, cursor }) =>
  get(`/patients/${versionsOf}/versions`, { cursor });
export const listOvertakenEdits = page => get('/overtaken-edits', page);
export const dismissOvertakenEdit = id => post(`/overtaken-edits/${id}/dismiss`);
