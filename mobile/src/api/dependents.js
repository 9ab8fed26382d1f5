import { get } from './client';

/** `list` is tags, diagnoses, templates or plans. */
export const getDependents = (list, id) => get(`/${list}/${id}/dependents`);
