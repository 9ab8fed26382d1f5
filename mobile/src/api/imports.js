import { request } from './client';

const LONG_LIST_MS = 10 * 60000;

export function importPatients({ formFile, dryRun }) {
  const data = new FormData();
  data.append('file', formFile);
  return request({
    method: 'post',
    url: '/patients/import',
    params: { dryRun },
    data,
    timeout: LONG_LIST_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

export const exportInviteCodes = ids =>
  request({
    method: 'post',
    url: '/patients/invite-codes',
    data: { ids },
    responseType: 'blob',
    timeout: LONG_LIST_MS,
  });
