/* global Response */
import axios from 'axios';
import i18next from 'i18next';
import { keepSignedIn } from 'rules/tokenRefresh.js';
import { store } from '../store';
import { selectServerAddress } from '../store/settings';
import { createEmitter } from './emitter';

const LATE_MS = 3000;

const http = axios.create({ timeout: 15000 });

http.interceptors.request.use(config => {
  config.baseURL = selectServerAddress(store.getState());
  config.headers['Accept-Language'] = i18next.language;
  return config;
});

/** Takes {getTokens, saveTokens, onRefused}, and returns the function that refreshes the tokens. */
export const authenticateRequests = session => keepSignedIn(http, session);

// Anything but our own JSON, such as a Wi-Fi portal's page, means that our server did not answer.
const unreachable = details =>
  Object.assign(new Error('unreachable'), { code: 'unreachable', isTemporary: true }, details);

// React Native gives only the system's words for a failure, in place of the answer's text:
// Android's exception, or iOS's sentence in the app's language. A browser gives nothing.
const ABOUT_CERTIFICATE = /CertPathValidator|Chain validation failed|certificate[: ]|证书/i;

// Reading the text throws if a file was asked for.
const isCertificateRefused = xhr => !xhr?.responseType && ABOUT_CERTIFICATE.test(xhr?.responseText);

// A request for a file gets its refusal as a file too.
const bodyOf = ({ data, config }) =>
  config.responseType === 'blob' ? new Response(data).json().catch(() => null) : data;

async function asApiError({ response, request: xhr }) {
  if (!response) return unreachable({ isCertificateRefused: isCertificateRefused(xhr) });
  const body = await bodyOf(response);
  if (!body?.code) return unreachable();
  return Object.assign(new Error(), body, {
    status: response.status,
    isTemporary: response.status >= 500,
  });
}

/** Emits `answered`, `unanswered` or `late` for each request, and `noStudio` for a removed member. */
export const serverEvents = createEmitter();

function send(config) {
  // One that sets its own timeout, such as an upload, is expected to take long.
  const timer = config.timeout ? undefined : setTimeout(() => serverEvents.emit('late'), LATE_MS);
  return http.request(config).finally(() => clearTimeout(timer));
}

/** Resolves with the answer's body. Rejects with {code, message, fields?, status?, isTemporary}. */
export async function request(config) {
  const { data, status, headers } = await send(config).catch(async failure => {
    const error = await asApiError(failure);
    // A server without its database (503) is of no more use than a silent one.
    serverEvents.emit(error.status && error.status !== 503 ? 'answered' : 'unanswered');
    if (error.code === 'no_studio') serverEvents.emit('noStudio');
    throw error;
  });
  const isOurs = config.responseType
    ? !/html/.test(headers['content-type'])
    : status === 204 || typeof data === 'object';
  serverEvents.emit(isOurs ? 'answered' : 'unanswered');
  if (!isOurs) throw unreachable();
  return data;
}

export const get = (url, params) => request({ url, params });
export const post = (url, data = {}) => request({ method: 'post', url, data });
export const patch = (url, data) => request({ method: 'patch', url, data });
export const remove = (url, data) => request({ method: 'delete', url, data });

/** Every item of a short paged list, such as tags. */
export async function getAll(url, cursor) {
  const { items, nextCursor } = await get(url, { limit: 200, cursor });
  return nextCursor ? [...items, ...(await getAll(url, nextCursor))] : items;
}
