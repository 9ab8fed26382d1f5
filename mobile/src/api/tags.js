import { getAll, patch, post, remove } from './client';

export const listTags = () => getAll('/tags');
export const createTag = body => post('/tags', body);
export const updateTag = (id, changes) => patch(`/tags/${id}`, changes);
export const deleteTag = id => remove(`/tags/${id}`);
