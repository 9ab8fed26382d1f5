import { get, patch, post, remove } from './client';

export const listSavedNotices = params => get('/saved-notices', params);
export const saveNotice = body => post('/saved-notices', body);
export const editSavedNotice = (id, changes) => patch(`/saved-notices/${id}`, changes);
export const deleteSavedNotice = id => remove(`/saved-notices/${id}`);
