import i18next from 'i18next';
import { ERRORS, errorText } from 'rules/errors/index.js';

/** What to tell the user about a failure, in their language, by its `code`. */
export function errorMessage({ code, fields, wasAction, isCertificateRefused, ...details }) {
  if (code === 'invalid' && fields) return Object.values(fields)[0];
  if (isCertificateRefused) return i18next.t('device.certificate.message');
  if (code === 'unreachable' && wasAction) return i18next.t('offline.needsConnection');
  if (code in ERRORS) return errorText(code, details, i18next.language);
  return i18next.t([`common.errors.${code}`, `offline.errors.${code}`, 'common.errors.unexpected']);
}
