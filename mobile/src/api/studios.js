import { get, patch, post, remove } from './client';

export const getStudio = () => get('/studio');
export const createStudio = body => post('/studios', body);
export const joinStudio = body => post('/studios/join', body);
export const updateStudio = changes => patch('/studio', changes);
export const handOverStudio = userId => post('/studio/owner', { userId });
export const removeMember = userId => remove(`/studio/members/${userId}`);
export const leaveStudio = () => post('/studio/leave');
export const deleteStudio = () => remove('/studio');
export const listTimeZones = async () => (await get('/time-zones')).items;
