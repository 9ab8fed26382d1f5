import { Refusal } from '../../../rules/errors/index.js';
import { explainIssue } from '../../../rules/problems/index.js';
import { SetupError } from '../../config/settings.js';

export const LINK_ENDED =
  'This link has ended. Ask the studio for a new invite code, and link again.';

function causeOf(error) {
  if (error instanceof Refusal) {
    return error.issues
      .map(issue => `${issue.path.join('.')}: ${explainIssue(issue, 'en')}`)
      .join('; ');
  }
  if (error.syscall && error.path) return `Cannot use ${error.path} (${error.code}).`;
  if (!error.isAxiosError) return null;
  const { config, response, code } = error;
  if (!response) return `Can't reach the server at ${config.baseURL} (${code}).`;
  if (response.data?.code === 'not_signed_in') return LINK_ENDED;
  return response.data?.message ?? `${config.baseURL} answered with HTTP ${response.status}.`;
}

/** A failure that the user can mend becomes one line; any other keeps its stack. */
export function explainFailure(error) {
  const cause = causeOf(error);
  return cause ? new SetupError(cause) : error;
}
