// A client of this server's API, for the terminal patient, the demo, tests and benchmarks.
import axios from 'axios';
import { io } from 'socket.io-client';
import { keepSignedIn } from '../../rules/tokenRefresh.js';

/** Calls resolve with the answer's body; a refusal rejects with axios's error. */
export function createApiClient(url, firstTokens) {
  let tokens = firstTokens;
  return createApiClientOver(url, {
    getTokens: () => tokens,
    saveTokens: fresh => (tokens = fresh),
  });
}

/** The same client, over tokens that are kept elsewhere. */
export function createApiClientOver(url, tokenStore) {
  const { getTokens } = tokenStore;
  const http = axios.create({ baseURL: url, proxy: false, timeout: 60000 });
  const refresh = keepSignedIn(http, tokenStore);
  const call = method => async (path, data) =>
    (await http.request({ method, url: path, data })).data;

  return {
    http,
    getTokens,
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
        auth: send => send({ token: getTokens()?.accessToken }),
        transports: ['websocket'],
        forceNew: true,
      });
      socket.on('connect_error', ({ message }) => {
        if (message === 'not_signed_in' && getTokens()?.refreshToken) {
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
