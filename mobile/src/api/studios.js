import { get, post } from './client';

export const getStudio = () => get('/studio');
export const createStudio = body => post('/studios', body);
export const joinStudio = body => post('/studios/join', body);
