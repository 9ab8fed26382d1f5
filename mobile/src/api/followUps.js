import { get, getAll, patch, post } from './client';

export const listTemplates = () => getAll('/templates');
export const getTemplate = id => get(`/templates/${id}`);
export const createTemplate = body => post('/templates', body);
export const updateTemplate = (id, changes) => patch(`/templates/${id}`, changes);
export const listAssignments = params => get('/assignments', params);
export const previewFollowUp = body => post('/assignments/preview', body);
export const sendFollowUp = body => post('/assignments', body);
