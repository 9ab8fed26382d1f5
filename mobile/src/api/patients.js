import { get, patch, post } from './client';

export const listPatients = params => get('/patients', params);
export const countPatients = () => get('/patients/counts');
export const getPatient = id => get(`/patients/${id}`);
export const createPatient = body => post('/patients', body);
export const updatePatient = (id, changes) => patch(`/patients/${id}`, changes);
