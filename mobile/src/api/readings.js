import { get } from './client';

export const listReadings = ({ patientId, ...params }) =>
  get(`/patients/${patientId}/readings`, params);
