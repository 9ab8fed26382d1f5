import { get, patch, post, remove } from './client';

const callPath = (id, patientId) => `/broadcasts/${id}/recipients/${patientId}/told`;

export const listBroadcasts = params => get('/broadcasts', params);
export const getBroadcast = id => get(`/broadcasts/${id}`);
export const previewBroadcast = body => post('/broadcasts/preview', body);
export const reviewBroadcast = body => post('/broadcasts/review', body);
export const sendBroadcast = body => post('/broadcasts', body);
export const editBroadcast = ({ id, ...changes }) => patch(`/broadcasts/${id}`, changes);
export const cancelBroadcast = id => post(`/broadcasts/${id}/cancel`);
export const withdrawBroadcast = id => post(`/broadcasts/${id}/withdraw`);
export const remindUnread = id => post(`/broadcasts/${id}/remind`);
export const listRecipients = ({ broadcastId, ...params }) =>
  get(`/broadcasts/${broadcastId}/recipients`, params);
export const recordCall = (id, patientId) => post(callPath(id, patientId));
export const takeBackCall = (id, patientId) => remove(callPath(id, patientId));
export const listPatientNotices = ({ patientId, ...params }) =>
  get(`/patients/${patientId}/notices`, params);
