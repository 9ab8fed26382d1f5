import { get, getAll, patch, post, remove } from './client';

export const listDiagnoses = () => getAll('/diagnoses');
export const searchDiagnoses = q => get('/diagnoses', { q, limit: 20 });
export const createDiagnosis = body => post('/diagnoses', body);
export const renameDiagnosis = (id, changes) => patch(`/diagnoses/${id}`, changes);
export const previewRenaming = (id, changes) => post(`/diagnoses/${id}/rename-preview`, changes);
export const mergeDiagnosis = (id, body) => post(`/diagnoses/${id}/merge`, body);
export const deleteDiagnosis = id => remove(`/diagnoses/${id}`);
