import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { compact } from './text.js';

export const digitsOf = text => compact(text).replace(/\D/g, '');

export const phoneSuffix = phone => phone.slice(-4);

/** Dialable digits: Chinese numbers as dialled at home, others with their +country code. */
export function parsePhone(typed) {
  const dialled = compact(typed)
    .replace(/[-‐-―−().]/g, '')
    .replace(/^(00|(?=861\d{10}$))/, '+');
  if (!/^\+?\d{5,20}$/.test(dialled)) return null;
  const number = parsePhoneNumberFromString(dialled);
  return number?.country === 'CN' && number.isValid() ? digitsOf(number.formatNational()) : dialled;
}
