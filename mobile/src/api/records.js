import { get, post } from './client';

export const listRecords = ({ patientId, ...page }) => get(`/patients/${patientId}/records`, page);
export const createRecord = (patientId, body) => post(`/patients/${patientId}/records`, body);
