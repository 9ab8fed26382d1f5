import { joinStudioSchema, studioSchema } from '../../rules/schemas/accounts.js';
import { byAddress, byCaller, limitWrongGuesses } from '../middlewares/limits.js';
import { createStudio, getStudio, joinStudio, removeMember } from '../services/studios.js';
import { get, post, remove } from './core/route.js';

export default [
  post('/studios', {
    summary: 'Create a studio and become its owner',
    access: 'account',
    body: studioSchema,
    status: 201,
    handle: (scope, { body }) => createStudio(scope, body),
  }),
  post('/studios/join', {
    summary: 'Join a studio by its invite code',
    access: 'account',
    body: joinStudioSchema,
    limits: [
      limitWrongGuesses({ by: byCaller, max: 10, minutes: 15 }),
      limitWrongGuesses({ by: byAddress, max: 50, minutes: 15 }),
    ],
    handle: (scope, { body }) => joinStudio(scope, body),
  }),
  get('/studio', {
    summary: 'The caller’s studio and its members',
    handle: scope => getStudio(scope),
  }),
  remove('/studio/members/:userId', {
    summary: 'Remove a member, release their claims and replace the invite code',
    access: 'owner',
    handle: (scope, { userId }) => removeMember(scope, userId),
  }),
];
