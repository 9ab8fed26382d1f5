// A client of this server's API, for the terminal patient, the demo, tests and benchmarks.
import axios from 'axios';
import { io } from 'socket.io-client';
import { keepSignedIn } from '../../rules/tokenRefresh.js';

/** Calls resolve with the answer's body; a refusal rejects with axios's error. */
export function createApiClient(url, firstTokens, onTokens) {
  let tokens = firstTokens;
  const http = axios.create({ baseURL: url, proxy: false, timeout: 60000 });
  const refresh = keepSignedIn(http, {
    getTokens: () => tokens,
    saveTokens: fresh => {
      tokens = fresh;
      return onTokens?.(fresh);
    },
  });
  const call = method => async (path, data) =>
    (await http.request({ method, url: path, data })).data;

  return {
    http,
    getTokens: () => tokens,
    get: call('get'),
    post: call('post'),
    patch: call('patch'),
    delete: call('delete'),

    async upload(path, bytes, name = 'file') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return call('post')(path, form);
    },

    /** Every item of a paged list. */
    async getAll(path) {
      const all = [];
      let cursor;
      do {
        const { data } = await http.get(path, { params: { limit: 200, cursor } });
        all.push(...data.items);
        cursor = data.nextCursor;
      } while (cursor);
      return all;
    },

    connect() {
      const socket = io(url, {
        auth: send => send({ token: tokens?.accessToken }),
        transports: ['websocket'],
        forceNew: true,
      });
      socket.on('connect_error', ({ message }) => {
        if (message === 'not_signed_in' && tokens?.refreshToken) {
          refresh().then(
            () => socket.connect(),
            () => {},
          );
        }
      });
      return socket;
    },
  };
}
