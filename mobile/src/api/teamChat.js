import { get, getAll, post } from './client';

export const listConversations = () => getAll('/conversations');
export const getConversation = id => get(`/conversations/${id}`);
export const startConversation = body => post('/conversations', body);
export const listChatMessages = (id, page) => get(`/conversations/${id}/messages`, page);
export const sendChatMessage = (id, body) => post(`/conversations/${id}/messages`, body);
export const markChatRead = (id, body) => post(`/conversations/${id}/read`, body);
