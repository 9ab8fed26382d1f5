import { get, patch, post } from './client';

const inThread = action => (id, body) => post(`/consultations/${id}/${action}`, body);

export const getConsultation = id => get(`/consultations/${id}`);
export const listMessages = (threadId, params) =>
  get(`/consultations/${threadId}/messages`, { ...params, events: true });
export const sendReply = inThread('replies');
export const addNote = inThread('notes');
export const claim = inThread('claim');
export const release = inThread('release');
export const handOver = inThread('handover');
export const close = inThread('close');
export const fileToRecord = inThread('records');
export const markRead = inThread('read');
export const announcePresence = inThread('presence');
export const setFlags = (id, flags) => patch(`/consultations/${id}`, flags);
export const withdrawReply = messageId => post(`/messages/${messageId}/withdraw`);

export const startThread = patientId => post(`/patients/${patientId}/consultation`);
export const getThreadContext = patientId => get(`/patients/${patientId}/consultation-context`);
export const listEpisodes = ({ patientId, ...page }) =>
  get(`/patients/${patientId}/episodes`, page);
