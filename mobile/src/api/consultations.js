import { get, post } from './client';

export const listConsultations = params => get('/consultations', params);
export const countConsultations = () => get('/consultations/counts');
export const getConsultation = id => get(`/consultations/${id}`);
export const listMessages = ({ threadId, ...page }) =>
  get(`/consultations/${threadId}/messages`, { ...page, events: true });
export const sendReply = (id, body) => post(`/consultations/${id}/replies`, body);
export const claim = (id, body) => post(`/consultations/${id}/claim`, body);
export const close = (id, body) => post(`/consultations/${id}/close`, body);
export const markRead = (id, body) => post(`/consultations/${id}/read`, body);
export const startThread = patientId => post(`/patients/${patientId}/consultation`);
