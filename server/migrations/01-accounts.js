import {
  childOf,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
} from '../models/core/columns.js';

export async function up({ createTable, changeData }) {
  await createTable('account_lock', { id: key(integer()) });
  await changeData(({ query }) => query('INSERT INTO account_lock (id) VALUES (1)'));
  await createTable(
    'studios',
    {
      id: key(),
      name: string(60),
      ownerId: id(),
      inviteCode: string(8),
      timeZone: string(64),
      createdAt: instant(),
    },
    { unique: [['inviteCode']] },
  );
  await createTable(
    'users',
    {
      id: key(),
      email: string(190),
      displayName: string(50),
      title: string(50),
      studioId: nullable(id()),
      notifications: json(),
      createdAt: instant(),
    },
    { unique: [['email']], indexes: [['studioId']] },
  );
  await createTable('sign_in_codes', {
    email: key(string(190)),
    codeHash: string(43),
    wrongTries: integer(),
    expiresAt: instant(),
  });
  await createTable(
    'sessions',
    {
      id: key(),
      userId: nullable(childOf('users')),
      patientId: nullable(id()),
      tokenHash: string(43),
      previousTokenHash: nullable(string(43)),
      pushToken: nullable(string(500)),
      expiresAt: instant(),
    },
    { indexes: [['userId'], ['patientId']] },
  );
  await createTable('requests', {
    id: key(),
    studioId: id(),
    fingerprint: string(43),
    result: nullable(json()),
  });
}
