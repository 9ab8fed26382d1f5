import { get, post } from './client';

export const listReadings = ({ patientId, ...params }) =>
  get(`/patients/${patientId}/readings`, { ...params, withReplaced: true });
export const getTrend = ({ patientId, ...params }) =>
  get(`/patients/${patientId}/readings/trend`, params);
export const getReading = id => get(`/readings/${id}`);
export const createReading = (patientId, body) => post(`/patients/${patientId}/readings`, body);
export const retractReading = (id, body) => post(`/readings/${id}/retract`, body);
