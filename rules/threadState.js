// What changes a consultation thread, and where it stands in the inbox.

export const THREAD_STATES = ['open', 'answered', 'closed'];

const TRANSITIONS = {
  patientMessage: (thread, at) => ({ state: 'open', waitingSince: thread.waitingSince ?? at }),
  reply: () => ({ state: 'answered', waitingSince: null }),
  close: () => ({ state: 'closed', waitingSince: null, claimedBy: null }),
};

/** The fields that an action changes. Notes, claims and notices change no state. */
export const threadChangesFor = (action, thread, at) => TRANSITIONS[action]?.(thread, at) ?? {};

const FAR_FUTURE = 9e12;

/** Ascending order of this key is the inbox: open threads by longest wait, then the newest. */
export const inboxKey = ({ state, waitingSince, lastMessageAt }) =>
  state === 'open' ? `1${Date.parse(waitingSince)}` : `5${FAR_FUTURE - Date.parse(lastMessageAt)}`;
