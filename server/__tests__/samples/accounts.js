import { createClinic, newEmail, signIn, TIME_ZONE } from '../support/clinic.js';

export const makers = { member: world => world.addMember() };

export default {
  'GET /health': () => ({ access: 'public' }),
  'POST /auth/code': () => ({ access: 'public', body: { email: newEmail() } }),
  'POST /auth/verify': async ({ server }) => {
    const email = newEmail();
    await server.client().post('/auth/code', { email });
    return { access: 'public', body: { email, code: server.codeFor(email) } };
  },
  'POST /auth/refresh': ({ owner }) => ({
    access: 'public',
    body: { refreshToken: owner.getTokens().refreshToken },
  }),
  'POST /auth/sign-out': () => ({ access: 'account' }),
  'POST /auth/revoke': async ({ server }) => ({
    access: 'public',
    body: { refreshToken: (await signIn(server)).getTokens().refreshToken },
  }),
  'POST /auth/sign-out-others': () => ({ access: 'account' }),
  'GET /me': () => ({ access: 'account' }),
  'PATCH /me': () => ({
    access: 'account',
    body: { displayName: 'Dr He', title: 'GP', pushToken: 'abc', notifications: { chat: false } },
  }),
  'POST /studios': async ({ server }) => ({
    access: 'account',
    caller: await signIn(server),
    body: { name: 'Rhythm Clinic', timeZone: TIME_ZONE },
  }),
  'POST /studios/join': async ({ server, studio }) => ({
    access: 'account',
    caller: await signIn(server),
    body: { inviteCode: studio.inviteCode },
  }),
  'GET /studio': () => ({}),
  'PATCH /studio': () => ({ access: 'owner', body: { timeZone: 'Europe/London' } }),
  'DELETE /studio': async ({ server }) => ({
    access: 'owner',
    caller: (await createClinic(server)).owner,
  }),
  'POST /studio/leave': async world => ({ caller: await world.addMember() }),
  'GET /time-zones': () => ({ access: 'account' }),
  'POST /studio/owner': async world => ({
    access: 'owner',
    body: { userId: (await world.member()).user.id },
    foreign: other => [{ userId: other.owner.user.id }],
  }),
  'DELETE /studio/members/{userId}': async world => ({
    access: 'owner',
    params: { userId: (await world.member()).user.id },
  }),
};
