import { linkSchema } from '../../rules/schemas/patients.js';
import { byAddress, byField, limitWrongGuesses } from '../middlewares/limits.js';
import { linkPatient } from '../services/patients/linking.js';
import { post } from './core/route.js';
import { OWN_WRITES } from './core/transactions.js';

export default [
  post('/companion/link', {
    summary: 'Link a patient’s app; gives {accessToken, refreshToken}',
    access: 'public',
    body: linkSchema,
    limits: [
      limitWrongGuesses({ by: byField('inviteCode'), max: 10, minutes: 60 }),
      limitWrongGuesses({ by: byAddress, max: 50, minutes: 15 }),
    ],
    transaction: OWN_WRITES,
    handle: (scope, { body }) => linkPatient(scope, body),
  }),
];
