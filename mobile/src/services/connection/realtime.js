// The live connection. `on` hears the server's events, and `online` and `offline`.
import { io } from 'socket.io-client';
import { createEmitter } from '../../api/emitter';
import { store } from '../../store';
import { selectServerAddress } from '../../store/settings';
import { onNetworkChange } from '../device/network';
import { leaveStudio, renewTokens } from '../session';
import { getTokens } from '../session/tokens';
import { shared } from './shared';

const RETRY_AFTER_REFUSAL_MS = 3000;

const events = createEmitter();
let socket = null;

function connect() {
  const [, origin, path] = /^(\w+:\/\/[^/]+)(.*)$/.exec(selectServerAddress(store.getState()));
  const own = io(origin, {
    path: `${path}/socket.io`,
    auth: send => send({ token: getTokens()?.accessToken }),
    // Some hospital proxies block WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: 15000,
    forceNew: true,
  });
  socket = own;
  const reconnect = () => socket === own && own.connect();

  own.onAny(events.emit);
  own.on('connect', () => events.emit('online'));
  own.on('disconnect', reason => {
    // The server closes the socket of a removed member; the next handshake says why.
    if (reason === 'io server disconnect') reconnect();
    else if (socket === own) events.emit('offline');
  });
  own.on('connect_error', async ({ message: code }) => {
    if (code === 'no_studio') return leaveStudio();
    if (code === 'not_signed_in' && (await renewTokens())) return reconnect();
    if (socket === own) events.emit('offline');
    // Socket.IO retries by itself after a network failure, but not after a refusal.
    if (!own.active) setTimeout(reconnect, RETRY_AFTER_REFUSAL_MS);
  });

  // A new network leaves the old socket dead long before its heartbeat would notice.
  const stopWatching = onNetworkChange(() => own.disconnect().connect());

  return () => {
    socket = null;
    stopWatching();
    own.close();
  };
}

const holdSocket = shared(connect);

/** Keeps the one socket connected until the returned function is called. */
function open() {
  const release = holdSocket();
  // Whoever comes to an open socket has missed its events, and catches up as after a reconnection.
  if (socket.connected) events.emit('online');
  return release;
}

export const realtime = {
  open,
  on: events.on,
  /** For when the server is known to be back, which the socket's own backoff cannot know. */
  reconnectNow: () => socket?.disconnected && socket.disconnect().connect(),
  send: (event, payload) => socket?.volatile.emit(event, payload),
};
