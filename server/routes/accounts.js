import {
  accountPatchSchema,
  refreshSchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '../../rules/schemas/accounts.js';
import {
  byAddress,
  byField,
  limitRequests,
  limitWrongGuesses,
  uncountedIf,
} from '../middlewares/limits.js';
import { getProfile, updateProfile } from '../services/accounts/profile.js';
import { refreshSession, revokeSession } from '../services/accounts/sessions.js';
import {
  sendSignInCode,
  signOut,
  signOutOthers,
  verifySignInCode,
} from '../services/accounts/signIn.js';
import { get, patch, post } from './core/route.js';
import { OWN_WRITES } from './core/transactions.js';

export default [
  post('/auth/code', {
    summary: 'Send a sign-in code',
    access: 'public',
    body: requestCodeSchema,
    limits: [
      limitRequests({ by: byField('email'), max: 10, minutes: 60 }),
      limitRequests({ by: byAddress, max: 1000, minutes: 60 }),
    ],
    transaction: OWN_WRITES,
    handle: uncountedIf('mail_failed', (scope, { body }) => sendSignInCode(scope, body)),
  }),
  post('/auth/verify', {
    summary: 'Trade a sign-in code for {accessToken, refreshToken, user}',
    access: 'public',
    body: verifyCodeSchema,
    limits: [limitWrongGuesses({ by: byAddress, max: 200, minutes: 15 })],
    transaction: OWN_WRITES,
    handle: (scope, { body }) => verifySignInCode(scope, body),
  }),
  post('/auth/refresh', {
    summary: 'Trade a refresh token for new tokens; safe to repeat',
    access: 'public',
    body: refreshSchema,
    handle: (scope, { body }) => refreshSession(scope, body),
  }),
  post('/auth/sign-out', {
    summary: 'Revoke this device’s tokens',
    access: 'account',
    handle: signOut,
  }),
  post('/auth/revoke', {
    summary: 'Sign out the device that held this refresh token; safe to repeat',
    access: 'public',
    body: refreshSchema,
    handle: (scope, { body }) => revokeSession(scope, body),
  }),
  post('/auth/sign-out-others', {
    summary: 'Revoke the tokens of the caller’s other devices, and close their sockets',
    access: 'account',
    handle: signOutOthers,
  }),
  get('/me', {
    summary: 'The signed-in user',
    access: 'account',
    handle: scope => getProfile(scope),
  }),
  patch('/me', {
    summary: 'Change the profile, push token or notification topics',
    access: 'account',
    body: accountPatchSchema,
    edits: scope => getProfile(scope),
    handle: (scope, { body }) => updateProfile(scope, body),
  }),
];
