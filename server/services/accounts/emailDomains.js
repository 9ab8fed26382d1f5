// EMAIL_DOMAINS: the operator's limit on who may sign in. A subdomain has to be listed itself.
import { Refusal } from '../../../rules/errors/index.js';

export const isAllowedEmail = (scope, email) =>
  scope.runtime.settings.emailDomains?.includes(email.split('@').pop()) ?? true;

export function requireAllowedEmail(scope, email) {
  if (isAllowedEmail(scope, email)) return;
  const domains = scope.runtime.settings.emailDomains.map(domain => `@${domain}`).join(' / ');
  throw new Refusal('email_not_allowed', { field: 'email', domains });
}
