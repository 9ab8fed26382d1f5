// Socket.IO. The server alone decides which rooms a client is in.
import pick from 'lodash/pick.js';
import { Server } from 'socket.io';
import { Refusal } from '../rules/errors/index.js';
import { logFailure } from './config/logger.js';
import { admit } from './middlewares/access.js';
import { relayThrough } from './relay.js';
import { undeliveredNotices } from './services/broadcasts/notices.js';

const roomsOf = ({ studioId, userIds = [], patientIds = [], sessionIds = [] }) => [
  ...(studioId ? [`studio:${studioId}`] : []),
  ...userIds.map(id => `user:${id}`),
  ...patientIds.map(id => `patient:${id}`),
  ...sessionIds.map(id => `session:${id}`),
];

const roomsOfCaller = ({ user, patient, studioId, sessionId }) =>
  roomsOf({
    sessionIds: [sessionId],
    ...(user ? { studioId, userIds: [user.id] } : { patientIds: [patient.id] }),
  });

export async function createRealtime(runtime) {
  const { redis, clinicKey } = runtime;
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: 4096,
    cors: { origin: '*' },
    // Without Redis a connection would look live, yet miss the other servers' events.
    allowRequest: (_request, answer) =>
      redis && !redis.isUp ? answer('unavailable', false) : answer(null, true),
  });
  if (redis) await relayThrough(io, redis, clinicKey);
  const admitSocket = socket => admit(runtime, 'memberOrPatient', socket.handshake.auth.token);

  // A client tries again by itself after a dropped connection, but not after a refusal.
  const onlyIfRefused = (socket, refuse) => error => {
    if (error instanceof Refusal) return refuse(error);
    logFailure('admitting a socket', error);
    return socket.conn.close();
  };

  io.use((socket, next) =>
    admitSocket(socket).then(
      scope => {
        socket.data.rooms = roomsOfCaller(scope);
        socket.data.admittedAs = pick(scope, 'sessionId', 'studioId');
        next();
      },
      onlyIfRefused(socket, ({ code }) => next(new Error(code))),
    ),
  );

  async function welcome(socket) {
    socket.join(socket.data.rooms);
    // Someone removed during the handshake was not yet in a room to be disconnected from.
    const scope = await admitSocket(socket);
    if (!scope.patient) return;
    for (const notice of await undeliveredNotices(scope)) socket.emit('broadcast:new', notice);
  }

  io.on('connection', socket =>
    welcome(socket).catch(onlyIfRefused(socket, () => socket.disconnect(true))),
  );

  // Socket.IO takes an empty list of rooms to mean everyone.
  const reach = listeners => {
    const rooms = roomsOf(listeners);
    return rooms.length > 0 ? io.to(rooms) : null;
  };

  return {
    attach: httpServer => io.attach(httpServer),
    emit: (listeners, event, payload) => reach(listeners)?.emit(event, payload),
    disconnect(listeners) {
      // Redis would bring the order back to this server only after the events that follow it.
      reach(listeners)?.local.disconnectSockets(true);
      reach(listeners)?.disconnectSockets(true);
    },
    /** The sessions that are connected to this server, each as `{sessionId, studioId}`. */
    admitted: () => [...io.sockets.sockets.values()].map(({ data }) => data.admittedAs),
    close: () => io.close(),
  };
}
