import { get, getAll, patch, post, remove } from './client';

export const listDiagnoses = () => getAll('/diagnoses');
export const searchDiagnoses = q => get('/diagnoses', { q, limit: 20 });
export const getDiagnosis = id => get(`/diagnoses/${id}`);
export const createDiagnosis = body => post('/diagnoses', body);
export const renameDiagnosis = (id, changes) => patch(`/diagnoses/${id}`, changes);
export const deleteDiagnosis = id => remove(`/diagnoses/${id}`);
