import { get, getAll } from './client';

export const getCopyVersions = () => get('/patient-copy');
export const listCopyRows = (from, to) => getAll(`/patient-copy/rows?from=${from}&to=${to}`);
