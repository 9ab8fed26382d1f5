// The realtime interface without a socket: a test emits the server's events itself.
import { createEmitter } from '../src/api/emitter';

const events = createEmitter();

export const emitFromServer = events.emit;

export const realtime = {
  on: events.on,
  send: jest.fn(),
  reconnectNow() {},
  open() {
    events.emit('online');
    return () => {};
  },
};
