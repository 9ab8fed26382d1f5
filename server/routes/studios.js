import {
  handOverSchema,
  joinStudioSchema,
  studioPatchSchema,
  studioSchema,
} from '../../rules/schemas/accounts.js';
import { byAddress, byCaller, limitWrongGuesses } from '../middlewares/limits.js';
import { listTimeZones } from '../services/accounts/timeZones.js';
import {
  changeTimeZone,
  createStudio,
  deleteStudio,
  getStudio,
  handOverStudio,
  joinStudio,
  leaveStudio,
  removeMember,
} from '../services/studios.js';
import { NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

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
    audit: NO_ENTRY,
    handle: scope => getStudio(scope),
  }),
  patch('/studio', {
    summary: 'Change the studio’s time zone',
    access: 'owner',
    body: studioPatchSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => changeTimeZone(scope, body),
  }),
  remove('/studio', {
    summary: 'Delete a studio that has no patients and no other members',
    access: 'owner',
    audit: NO_ENTRY,
    handle: deleteStudio,
  }),
  post('/studio/leave', {
    summary: 'Leave the studio, with the same effects as being removed',
    audit: NO_ENTRY,
    handle: leaveStudio,
  }),
  get('/time-zones', {
    summary: 'Every time zone, on one page, with its offset and its names in both languages',
    access: 'account',
    handle: listTimeZones,
  }),
  post('/studio/owner', {
    summary: 'Hand the studio to another member',
    access: 'owner',
    body: handOverSchema,
    audit: NO_ENTRY,
    handle: (scope, { body }) => handOverStudio(scope, body),
  }),
  remove('/studio/members/:userId', {
    summary: 'Remove a member, release their claims and replace the invite code',
    access: 'owner',
    audit: NO_ENTRY,
    handle: (scope, { userId }) => removeMember(scope, userId),
  }),
];
