// Socket.IO. The server alone decides which rooms a client is in.
import { Server } from 'socket.io';
import { Refusal } from '../rules/errors/index.js';
import { admit } from './middlewares/access.js';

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

export function createRealtime(runtime) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 4096, cors: { origin: '*' } });
  const admitSocket = socket => admit(runtime, 'memberOrPatient', socket.handshake.auth.token);

  io.use(async (socket, next) => {
    try {
      socket.data.rooms = roomsOfCaller(await admitSocket(socket));
      next();
    } catch (error) {
      next(new Error(error instanceof Refusal ? error.code : 'server_error'));
    }
  });

  io.on('connection', socket => {
    socket.join(socket.data.rooms);
    // Someone removed during the handshake was not yet in a room to be disconnected from.
    admitSocket(socket).catch(() => socket.disconnect(true));
  });

  // Socket.IO takes an empty list of rooms to mean everyone.
  const reach = listeners => {
    const rooms = roomsOf(listeners);
    return rooms.length > 0 ? io.to(rooms) : null;
  };

  return {
    attach: httpServer => io.attach(httpServer),
    emit: (listeners, event, payload) => reach(listeners)?.emit(event, payload),
    disconnect: listeners => reach(listeners)?.disconnectSockets(true),
    close: () => io.close(),
  };
}
