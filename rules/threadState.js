// What changes a consultation thread, and where it stands in the inbox.

export const THREAD_STATES = ['open', 'answered', 'closed'];

export const INBOX_FILTERS = ['mine', 'unclaimed', 'unread', 'urgent', 'needsDoctor'];

/** Counting stops here, so that it costs the same however many threads there are. */
export const COUNT_CEILING = 1000;

export const UNCLAIMED = { claimedBy: null, claimedByName: null };
export const NOT_URGENT = { isUrgent: false, alarms: null };
const WAIT_OVER = { waitingSince: null, wasGivenNotice: false };

const TRANSITIONS = {
  patientMessage: (thread, at) => ({ state: 'open', waitingSince: thread.waitingSince ?? at }),
  reply: () => ({ state: 'answered', ...WAIT_OVER }),
  close: () => ({ state: 'closed', ...WAIT_OVER, ...UNCLAIMED, ...NOT_URGENT }),
};

/** The fields that an action changes. Notes, claims and notices change no state. */
export const threadChangesFor = (action, thread, at) => TRANSITIONS[action]?.(thread, at) ?? {};

/** The inbox from top to bottom. A thread in which nothing has happened yet is not listed. */
export const RANKS = { urgent: '0', open: '1', needsDoctor: '3', settled: '5', blank: '9' };

const FAR_FUTURE = 9e12;

/** Ascending order of this key is the inbox: open threads by longest wait, others newest first. */
export function inboxKey({ state, isUrgent, needsDoctor, waitingSince, lastMessageAt, lastSeq }) {
  if (lastSeq === 0) return RANKS.blank;
  if (state === 'open') return RANKS[isUrgent ? 'urgent' : 'open'] + Date.parse(waitingSince);
  return RANKS[needsDoctor ? 'needsDoctor' : 'settled'] + (FAR_FUTURE - Date.parse(lastMessageAt));
}
