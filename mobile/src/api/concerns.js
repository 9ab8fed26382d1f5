import { get, getAll, post } from './client';

export const listOpenConcerns = filters => getAll(`/concerns?${new URLSearchParams(filters)}`);
export const getConcern = id => get(`/concerns/${id}`);
export const resolveConcerns = body => post('/concerns/resolve', body);
export const takeConcerns = ids => post('/concerns/take', { ids });
export const releaseConcerns = ids => post('/concerns/release', { ids });
