// Every error the API gives, by code: its HTTP status and its text in both languages.
import { fillIn } from '../text.js';
import accounts from './accounts.js';
import broadcasts from './broadcasts.js';
import common from './common.js';
import concerns from './concerns.js';
import consultations from './consultations.js';
import duty from './duty.js';
import followUps from './followUps.js';
import images from './images.js';
import imports from './imports.js';
import patients from './patients.js';
import teamChat from './teamChat.js';

export const ERRORS = {
  ...common,
  ...accounts,
  ...patients,
  ...images,
  ...consultations,
  ...concerns,
  ...duty,
  ...broadcasts,
  ...teamChat,
  ...imports,
  ...followUps,
};

export const errorText = (code, details, language) => fillIn(ERRORS[code][language], details);

/** A request turned down. `details` fill the text and go to the caller; `field` names the input at fault. */
export class Refusal extends Error {
  constructor(code, { field, issues, ...details } = {}) {
    super(errorText(code, details, 'en'));
    Object.assign(this, { code, status: ERRORS[code].status, field, issues, details });
  }
}
