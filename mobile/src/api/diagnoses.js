import { get, getAll, post } from './client';

export const listDiagnoses = () => getAll('/diagnoses');
export const searchDiagnoses = q => get('/diagnoses', { q, limit: 20 });
export const createDiagnosis = body => post('/diagnoses', body);
