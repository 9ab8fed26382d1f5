import { get, patch, post } from './client';

export const listRecords = ({ patientId, ...page }) => get(`/patients/${patientId}/records`, page);
export const getRecord = id => get(`/records/${id}`);
export const createRecord = (patientId, body) => post(`/patients/${patientId}/records`, body);
export const updateRecord = (id, changes) => patch(`/records/${id}`, changes);
export const retractRecord = (id, body) => post(`/records/${id}/retract`, body);
