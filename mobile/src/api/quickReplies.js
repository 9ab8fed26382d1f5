import { getAll, patch, post, remove } from './client';

export const listQuickReplies = () => getAll('/quick-replies');
export const createQuickReply = body => post('/quick-replies', body);
export const updateQuickReply = (id, body) => patch(`/quick-replies/${id}`, body);
export const deleteQuickReply = id => remove(`/quick-replies/${id}`);
