import { get, patch, post, remove } from './client';

export const listConsultations = params => get('/consultations', { ...params, brief: true });
export const countConsultations = () => get('/consultations/counts');
export const getReplyTimes = () => get('/consultations/reply-times');

export const getInboxSettings = () => get('/inbox-settings');
export const saveInboxSettings = body => post('/inbox-settings', body);
export const addAlarmPhrase = body => post('/inbox-settings/alarm-phrases', body);
export const removeAlarmPhrase = body => remove('/inbox-settings/alarm-phrases', body);
export const switchAlarmKind = body => patch('/inbox-settings/alarm-kinds', body);
export const changeUrgentLimits = changes => patch('/inbox-settings/urgent-limits', changes);
