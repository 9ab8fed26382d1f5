// What changes a consultation thread, and where it stands in the inbox.

export const THREAD_STATES = ['open', 'answered', 'closed'];

export const INBOX_FILTERS = ['mine', 'unclaimed', 'unread', 'urgent', 'needsDoctor'];

/** Counting stops here, so that it costs the same however many threads there are. */
export const COUNT_CEILING = 1000;

export const UNCLAIMED = { claimedBy: null, claimedByName: null };
const WAIT_OVER = { waitingSince: null, wasGivenNotice: false };

const TRANSITIONS = {
  patientMessage: (thread, at) => ({ state: 'open', waitingSince: thread.waitingSince ?? at }),
  reply: () => ({ state: 'answered', ...WAIT_OVER }),
  close: () => ({ state: 'closed', ...WAIT_OVER, ...UNCLAIMED }),
};

/** The fields that an action changes. Notes, claims and notices change no state. */
export const threadChangesFor = (action, thread, at) => TRANSITIONS[action]?.(thread, at) ?? {};

/** The state and wait that these messages of an episode, oldest first, leave a thread in. */
export const stateAfter = messages =>
  messages.reduce(
    (thread, { senderKind, sentAt }) => {
      const action = senderKind === 'patient' ? 'patientMessage' : 'reply';
      const { state, waitingSince } = threadChangesFor(action, thread, sentAt);
      return { state, waitingSince };
    },
    { state: 'closed', waitingSince: null },
  );

/** The inbox from top to bottom. A thread in which nothing has happened yet is not listed. */
export const RANKS = { urgent: '0', open: '1', needsDoctor: '3', settled: '5', blank: '9' };

const FAR_FUTURE = 9e12;

/** Ascending order of this key is the inbox: urgent and open threads by longest wait, others newest first. */
export function inboxKey({ state, isUrgent, needsDoctor, waitingSince, lastMessageAt, lastSeq }) {
  if (lastSeq === 0) return RANKS.blank;
  if (isUrgent) return RANKS.urgent + Date.parse(waitingSince ?? lastMessageAt);
  if (state === 'open') return RANKS.open + Date.parse(waitingSince);
  return RANKS[needsDoctor ? 'needsDoctor' : 'settled'] + (FAR_FUTURE - Date.parse(lastMessageAt));
}
