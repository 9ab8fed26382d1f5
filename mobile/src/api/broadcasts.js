import { get, post } from './client';

export const listBroadcasts = params => get('/broadcasts', params);
export const previewBroadcast = body => post('/broadcasts/preview', body);
export const sendBroadcast = body => post('/broadcasts', body);
