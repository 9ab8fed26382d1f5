import { get, patch, post, remove } from './client';

export const getDuty = () => get('/duty');
export const updateEscalation = changes => patch('/duty', changes);

// `list` is periods or changes.
export const saveShift = (list, body) => post(`/duty/${list}`, body);
export const deleteShift = (list, id) => remove(`/duty/${list}/${id}`);

export const goAway = body => post('/duty/away', body);
export const comeBack = () => remove('/duty/away');
