import i18next from 'i18next';
import { ERRORS, errorText } from 'rules/errors/index.js';

/** What to tell the user about a failure, in their language, by its `code`. */
export function errorMessage(error) {
  if (error.code === 'invalid' && error.fields) return Object.values(error.fields)[0];
  if (error.code in ERRORS) return errorText(error.code, error, i18next.language);
  return i18next.t([`common.errors.${error.code}`, 'common.errors.unexpected']);
}
