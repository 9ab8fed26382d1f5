// Who may call a route. A route that says nothing is for members of a studio.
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

export async function admit(runtime, access, accessToken) {
  runtime.callCount += 1;
  if (access === 'public') return runtime.openScope();
  const scope = await authenticate(runtime, accessToken);
  const refusal = CHECKS[access](scope);
  if (refusal) throw new Refusal(refusal);
  return scope;
}

export const requireAccess = (runtime, access) => async (request, _response, next) => {
  request.scope = await admit(
    runtime,
    access,
    request.headers.authorization?.replace(/^Bearer /i, ''),
  );
  next();
};
