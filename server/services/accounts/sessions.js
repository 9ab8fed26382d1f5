// Signed-in devices: their tokens, and who is behind a token.
import { randomBytes, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import keyBy from 'lodash/keyBy.js';
import { Refusal } from '../../../rules/errors/index.js';
import { sessionIdOf } from '../../../rules/tokenRefresh.js';
import { inSlices } from '../common/slices.js';
import { isAllowedEmail } from './emailDomains.js';
import { keyedHash } from './secrets.js';

const ACCESS_SECONDS = 15 * 60;
const IDLE_DAYS = { user: 90, patient: 730 };

const seconds = runtime => Math.floor(runtime.clock() / 1000);
const hashToken = (scope, token) => keyedHash(scope, 'refresh', token);

const expiryOf = (scope, { userId }) =>
  new Date(scope.runtime.clock() + IDLE_DAYS[userId ? 'user' : 'patient'] * 86400000).toISOString();

function tokensFor({ runtime }, session, refreshToken) {
  const claims = {
    sid: session.id,
    kind: session.userId ? 'user' : 'patient',
    iat: seconds(runtime),
  };
  return {
    accessToken: jwt.sign(claims, runtime.secret, { expiresIn: ACCESS_SECONDS }),
    refreshToken,
  };
}

/** `holder` is `{userId}` or `{patientId}`. */
export async function startSession(scope, holder) {
  const id = randomUUID();
  const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;
  const session = await scope.unscoped.sessions.create({
    id,
    ...holder,
    tokenHash: hashToken(scope, refreshToken),
    expiresAt: expiryOf(scope, holder),
  });
  return tokensFor(scope, session, refreshToken);
}

async function sessionOf(scope, refreshToken) {
  const session = await scope.unscoped.sessions.findOne({ id: sessionIdOf(refreshToken) });
  const hash = hashToken(scope, refreshToken);
  return session && [session.tokenHash, session.previousTokenHash].includes(hash) ? session : null;
}

export async function refreshSession(scope, { refreshToken }) {
  const session = await sessionOf(scope, refreshToken);
  if (!session || session.expiresAt < scope.now()) throw new Refusal('not_signed_in');
  // The operator may have narrowed the domains since this device signed in.
  if (
    session.userId &&
    !isAllowedEmail(scope, (await scope.unscoped.users.get(session.userId)).email)
  ) {
    throw new Refusal('not_signed_in');
  }
  // Derived from the old token, so that a refresh whose answer was lost gives the same again.
  const next = `${session.id}.${keyedHash(scope, 'successor', refreshToken)}`;
  await scope.unscoped.sessions.save(session, {
    tokenHash: hashToken(scope, next),
    previousTokenHash: hashToken(scope, refreshToken),
    expiresAt: expiryOf(scope, session),
  });
  return tokensFor(scope, session, next);
}

/** Signs out the devices that match `{id}`, `{userId}` or `{patientId}`, and closes their sockets. */
export async function endSessions(scope, match) {
  const sessionIds = (await scope.unscoped.sessions.findAll(match)).map(({ id }) => id);
  await scope.unscoped.sessions.destroy(match);
  scope.afterCommit(() => scope.runtime.realtime.disconnect({ sessionIds }));
}

/** For a device that signed out while offline, whose access token may have expired since. */
export async function revokeSession(scope, { refreshToken }) {
  const session = await sessionOf(scope, refreshToken);
  if (session) await endSessions(scope, { id: session.id });
}

/** Another server may have ended a session or removed a member while it could not reach Redis. */
export async function disconnectLapsed(scope) {
  const { realtime } = scope.runtime;
  await inSlices(realtime.admitted(), async admitted => {
    const sessions = await scope.unscoped.sessions.findAll(
      { id: admitted.map(({ sessionId }) => sessionId) },
      {
        columns: 'sessions.id, userId, users.studioId',
        join: 'LEFT JOIN users ON users.id = sessions.userId',
      },
    );
    const byId = keyBy(sessions, 'id');
    const lapsed = admitted.filter(({ sessionId, studioId }) => {
      const session = byId[sessionId];
      return !session || (session.userId && session.studioId !== studioId);
    });
    realtime.disconnect({ sessionIds: lapsed.map(({ sessionId }) => sessionId) });
  });
}

const STUDIO_COLUMNS =
  'studios.id AS studioId, studios.name AS studioName, studios.ownerId, studios.timeZone';

const HOLDER_QUERIES = {
  user: {
    columns: `users.id, users.email, users.displayName, users.title, ${STUDIO_COLUMNS}`,
    join: 'JOIN users ON users.id = sessions.userId LEFT JOIN studios ON studios.id = users.studioId',
  },
  patient: {
    columns: `patients.id, patients.name, patients.status, ${STUDIO_COLUMNS}`,
    join: 'JOIN patients ON patients.id = sessions.patientId JOIN studios ON studios.id = patients.studioId',
  },
};

function readClaims(runtime, accessToken) {
  try {
    return jwt.verify(accessToken, runtime.secret, {
      algorithms: ['HS256'],
      clockTimestamp: seconds(runtime),
    });
  } catch {
    throw new Refusal('not_signed_in');
  }
}

/** The scope of a token's holder. Membership is read afresh each time, so removal is immediate. */
export async function authenticate(runtime, accessToken) {
  const { sid, kind } = readClaims(runtime, accessToken);
  const accounts = runtime.openScope();
  const row = await accounts.unscoped.sessions.findOne({ id: sid }, HOLDER_QUERIES[kind]);
  if (!row || (row.email && !isAllowedEmail(accounts, row.email))) {
    throw new Refusal('not_signed_in');
  }
  const { studioId, studioName, ownerId, timeZone, ...holder } = row;
  const studio = studioId && { id: studioId, name: studioName, ownerId, timeZone };
  return runtime.openScope({ studio, [kind]: holder, sessionId: sid });
}

export const deleteExpiredSignIns = scope =>
  scope.write(async () => {
    const expired = { where: ['expiresAt < :now'], params: { now: scope.now() } };
    await scope.unscoped.sessions.destroy({}, expired);
    await scope.unscoped.signInCodes.destroy({}, expired);
  });
