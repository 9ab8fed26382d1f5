import {
  childOf,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  withDefault,
} from './core/columns.js';

// People and their sign-ins exist before, and apart from, any studio.
export const unscoped = {
  studios: {
    id: key(),
    name: string(60),
    ownerId: id(),
    inviteCode: string(8),
    timeZone: string(64),
    createdAt: instant(),
  },
  users: {
    id: key(),
    email: string(190),
    displayName: withDefault(string(50), ''),
    title: withDefault(string(50), ''),
    studioId: nullable(id()),
    // Only the topics that the user has switched; the others are on.
    notifications: withDefault(json(), {}),
    createdAt: instant(),
  },
  signInCodes: {
    email: key(string(190)),
    codeHash: string(43),
    wrongTries: withDefault(integer(), 0),
    expiresAt: instant(),
  },
  // One signed-in device, a member's or a patient's.
  sessions: {
    id: key(),
    userId: nullable(childOf('users')),
    patientId: nullable(id()),
    tokenHash: string(43),
    previousTokenHash: nullable(string(43)),
    pushToken: nullable(string(500)),
    expiresAt: instant(),
  },
};

export default {
  // Creates that carried a client's id, so that a repeat is recognised.
  idempotencyKeys: {
    id: key(),
    studioId: id(),
    fingerprint: string(43),
    result: nullable(json()),
    createdAt: instant(),
  },
};
