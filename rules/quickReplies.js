// Replies that a studio keeps ready.
import { matchKey } from './text.js';

const NAME_MARK = /[{｛]+\s*(?:name|姓名)\s*[}｝]+/gi;

export const withPatientName = (text, name) => text.replace(NAME_MARK, () => name);

export const matchingQuickReplies = (replies, query = '') =>
  replies.filter(({ title, text }) => matchKey(title + text).includes(matchKey(query)));
