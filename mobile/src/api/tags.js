import { getAll, post } from './client';

export const listTags = () => getAll('/tags');
export const createTag = body => post('/tags', body);
