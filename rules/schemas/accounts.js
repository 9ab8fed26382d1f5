import { z } from 'zod';
import { isSafeAddress, parseServerAddress } from '../serverAddress.js';
import { matchKey } from '../text.js';
import { clientId, code, id, line, optional, readWith, text, withProblem } from './fields.js';

export const NOTIFICATION_TOPICS = ['consultations', 'readings', 'followUps', 'chat'];

const email = readWith(typed => z.email().max(190).safeParse(matchKey(typed)).data, 'bad_email');

export const requestCodeSchema = z.object({ email });

export const verifyCodeSchema = z.object({ email, code: code(6) });

export const refreshSchema = z.object({ refreshToken: z.string().max(200) });

export const profileSchema = z.object({ displayName: line(50), title: text(50) });

export const accountPatchSchema = profileSchema
  .partial()
  .extend({
    pushToken: optional(text(500)),
    notifications: z.partialRecord(z.enum(NOTIFICATION_TOPICS), z.boolean()).optional(),
  });

// Intl also takes abbreviations, and reads CST as Chicago's time, never China's.
const ABBREVIATION = /^(?!UTC|UCT|GMT|PRC|ROC|ROK)[a-z]{3}$/i;

function readTimeZone(timeZone) {
  if (ABBREVIATION.test(timeZone) || !/^[a-z]/i.test(timeZone)) return null;
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return null;
  }
}

export const studioSchema = z.object({
  id: clientId,
  name: line(60),
  timeZone: readWith(readTimeZone, 'bad_time_zone'),
});

export const studioPatchSchema = studioSchema.pick({ timeZone: true });

export const handOverSchema = z.object({ userId: id });

export const joinStudioSchema = z.object({ inviteCode: code(8) });

export const serverAddressSchema = ({ allowHttp }) =>
  z.object({
    address: readWith(parseServerAddress, 'bad_server_address').refine(
      address => !address || allowHttp || isSafeAddress(address),
      withProblem('https_required'),
    ),
  });
