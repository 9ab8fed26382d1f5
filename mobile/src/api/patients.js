import { get, patch, post, remove } from './client';

export const listPatients = params => get('/patients', params);
export const countPatients = () => get('/patients/counts');
export const getPatient = id => get(`/patients/${id}`);
export const getFirstEntry = id => get(`/patients/${id}/first-entry`);
export const findDuplicates = body => post('/patients/duplicates', body);
export const deletePatient = (id, body) => remove(`/patients/${id}`, body);
export const renewInviteCode = id => post(`/patients/${id}/invite-code`);
export const createPatient = body => post('/patients', body);
export const updatePatient = (id, changes) => patch(`/patients/${id}`, changes);
