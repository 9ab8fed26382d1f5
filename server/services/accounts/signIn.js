// Sign-in by a one-time code. Nothing here answers differently for a known address.
import { Refusal } from '../../../rules/errors/index.js';
import { requireAllowedEmail } from './emailDomains.js';
import { getProfile } from './profile.js';
import { keyedHash, randomCode } from './secrets.js';
import { endSessions, startSession } from './sessions.js';

const CODE_MINUTES = 10;
const WRONG_TRIES_ALLOWED = 5;

const hashCode = (scope, email, code) => keyedHash(scope, 'code', `${email} ${code}`);

export async function sendSignInCode(scope, { email }) {
  requireAllowedEmail(scope, email);
  const code = randomCode(6, '0123456789');
  // The mail goes first: if it fails, the code that the user already has still works.
  await scope.runtime.deliverCode({ email, code, minutes: CODE_MINUTES });
  await scope.write(async () => {
    await scope.unscoped.signInCodes.destroy({ email });
    await scope.unscoped.signInCodes.create({
      email,
      codeHash: hashCode(scope, email, code),
      expiresAt: new Date(scope.runtime.clock() + CODE_MINUTES * 60000).toISOString(),
    });
  });
  return { expiresInSeconds: CODE_MINUTES * 60 };
}

/** Signs in someone who has proved that the address is theirs. */
export async function signInAs(scope, email) {
  const { id } =
    (await scope.unscoped.users.findOne({ email })) ??
    (await scope.unscoped.users.create({ email }));
  return { ...(await startSession(scope, { userId: id })), user: await getProfile(scope, id) };
}

export async function verifySignInCode(scope, { email, code }) {
  requireAllowedEmail(scope, email);
  // Refusing inside the write would roll back the count of wrong tries.
  const { signedIn, refusal } = await scope.write(async () => {
    const sent = await scope.unscoped.signInCodes.findOne({ email });
    if (!sent || sent.expiresAt <= scope.now()) return { refusal: 'wrong_code' };
    if (sent.wrongTries >= WRONG_TRIES_ALLOWED) return { refusal: 'too_many_wrong_codes' };
    if (sent.codeHash !== hashCode(scope, email, code)) {
      const wrongTries = sent.wrongTries + 1;
      await scope.unscoped.signInCodes.update({ email }, { wrongTries });
      return { refusal: wrongTries < WRONG_TRIES_ALLOWED ? 'wrong_code' : 'too_many_wrong_codes' };
    }
    await scope.unscoped.signInCodes.destroy({ email });
    return { signedIn: await signInAs(scope, email) };
  });
  if (refusal) throw new Refusal(refusal, { field: 'code' });
  return signedIn;
}

export const signOut = scope => endSessions(scope, { id: scope.sessionId });

export async function signOutOthers(scope) {
  const ids = await scope.unscoped.sessions.distinct('id', { userId: scope.user.id });
  await endSessions(scope, { id: ids.filter(id => id !== scope.sessionId) });
}
