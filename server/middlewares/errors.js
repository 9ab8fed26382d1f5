// Turns every failure into {code, message}, in Chinese for a caller who prefers it.
import { errorText, Refusal } from '../../rules/errors/index.js';
import { explainIssue } from '../../rules/problems/index.js';
import { logFailure } from '../config/logger.js';
import { JSON_LIMIT_MB } from './input.js';
import { outageBehind } from './outages.js';

const ISSUES_SHOWN = 50;

// A new row's parent, such as its patient, was deleted while the request was on its way.
const PARENT_GONE = /^(SQLITE_CONSTRAINT_FOREIGNKEY|ER_NO_REFERENCED_ROW(_2)?)$/;

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('too_large', { max: `${JSON_LIMIT_MB} MB` });
  if (error.status === 404 || PARENT_GONE.test(error.code)) return new Refusal('not_found');
  if (error.status >= 400 && error.status < 500) return new Refusal('malformed_request');
  logFailure(`${request.method} ${request.route?.path}`, error);
  return new Refusal(outageBehind(error) ?? 'server_error');
}

export function sendError(error, request, response, _next) {
  const { code, status, details, field, issues } = asRefusal(error, request);
  const language = request.acceptsLanguages('en', 'zh') || 'en';
  const answer = { ...details, code, message: errorText(code, details, language) };
  if (field) answer.fields = { [field]: answer.message };
  if (issues) {
    const explained = issues
      .slice(0, ISSUES_SHOWN)
      .map(issue => [
        issue.path.join('.') || issue.keys?.[0] || 'body',
        explainIssue(issue, language),
      ]);
    answer.fields = Object.fromEntries(explained);
    answer.message = explained.map(pair => pair.join(': ')).join('; ');
  }
  response.status(status).json(answer);
}
