// Who may call a route. A route that says nothing is for members of a studio.
// A request may wait for its body or its turn, so the check is made again as it is carried out.
import { Refusal } from '../../rules/errors/index.js';
import { authenticate } from '../services/accounts/sessions.js';

const asAccount = scope => !scope.user && 'not_signed_in';
const asMember = scope => asAccount(scope) || (!scope.studioId && 'no_studio');

// Each gives the code to refuse with, or false.
const CHECKS = {
  account: asAccount,
  member: asMember,
  owner: scope => asMember(scope) || (scope.studio.ownerId !== scope.user.id && 'owner_only'),
  patient: scope => !scope.patient && 'not_signed_in',
  memberOrPatient: scope => !scope.patient && asMember(scope),
};

/** Also brings the scope's owner up to date, since services decide by it too. */
function checkAgain(scope, access, standing) {
  if (!standing) return 'not_signed_in';
  if (scope.patient || access === 'account') return false;
  if (standing.studioId !== scope.studioId) return 'no_studio';
  scope.studio.ownerId = standing.ownerId;
  return CHECKS[access](scope);
}

export async function admit(runtime, access, accessToken) {
  runtime.callCount += 1;
  if (access === 'public') return runtime.openScope();
  const scope = await authenticate(runtime, accessToken);
  const refusal = CHECKS[access](scope);
  if (refusal) throw new Refusal(refusal);
  scope.guardWith(standing => checkAgain(scope, access, standing));
  return scope;
}

const admittedBeforeBody = new WeakSet();

export const requireAccess = (runtime, access) => async (request, _response, next) => {
  request.scope = await admit(
    runtime,
    access,
    request.headers.authorization?.replace(/^Bearer /i, ''),
  );
  if (request.method !== 'GET' && !request.complete) admittedBeforeBody.add(request.scope);
  next();
};

/** For work outside a write, which no write's own check covers. */
export const confirmAfterBody = scope => admittedBeforeBody.has(scope) && scope.confirmCaller();
